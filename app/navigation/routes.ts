import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LinkAddress } from '@/domain/sharing/linkAddress';

export type TabParamList = {
  Playbook: undefined;
  Squads: undefined;
  Games: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Board: { playId: string };
  Huddle:
    | { playId: string; optionId?: string | null; sceneIndex?: number }
    | { starterPlayId: string }
    | { collectionId: string };
  StarterPlay: { starterPlayId: string };
  Collection: { collectionId: string };
  CollectionPlays: { collectionId: string };
  SaveCopy: LinkAddress;
  SquadEdit: { squadId: string };
  RosterPaste: { squadId: string };
  GamePlan: { gameId: string };
  Season: { squadId: string };
  Paywall: undefined;
  Privacy: undefined;
  SharedLinks: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation reads this interface to type `useNavigation()` everywhere.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
