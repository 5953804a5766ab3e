import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { isLightColour } from '@/domain/contrast';
import type { SquadRecord } from '@/domain/schemas/squad';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectSquadGameCount } from '@/store/games/gameSelectors';

export function SquadCard({ squad }: { squad: SquadRecord }): ReactElement {
  const navigation = useNavigation();
  const gameCount = useAppSelector((state) => selectSquadGameCount(state, squad.id));
  return (
    <Card>
      <ListItem
        title={squad.name}
        subtitle={`${formatCount(squad.players.length, 'player')} · ${formatCount(gameCount, 'game')}`}
        leading={
          <View
            className="my-0.5 h-12 w-12 items-center justify-center rounded-control"
            style={{ backgroundColor: squad.colour }}
          >
            <Icon
              name="tshirt-crew"
              size={26}
              colour={isLightColour(squad.colour) ? 'foreground' : 'card'}
            />
          </View>
        }
        onPress={() => navigation.navigate('SquadEdit', { squadId: squad.id })}
      />
    </Card>
  );
}
