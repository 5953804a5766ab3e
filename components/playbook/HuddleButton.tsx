import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface HuddleButtonProps {
  /** The name of the play or collection, for screen readers. */
  name: string;
  subject: ReactNavigation.RootParamList['Huddle'];
}

export function HuddleButton({ name, subject }: HuddleButtonProps): ReactElement {
  const navigation = useNavigation();

  function openHuddle(): void {
    Keyboard.dismiss();
    navigation.navigate('Huddle', subject);
  }

  return (
    <IconButton icon="fullscreen" label={`Huddle ${name}`} variant="soft" onPress={openHuddle} />
  );
}
