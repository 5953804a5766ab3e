import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { RowSeparator } from '@/components/layout/listSpacing';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { SCREEN_PADDING } from '@/constants/layout';
import { partitionGamesByDate, serializeGameDate } from '@/domain/game/gameDate';
import type { GameRecord } from '@/domain/schemas/game';
import { useToday } from '@/hooks/useToday';

import { GameCard } from './GameCard';

export function GameList({ games }: { games: GameRecord[] }): ReactElement {
  const today = serializeGameDate(useToday());
  const { upcoming, past } = partitionGamesByDate(games, today);
  const sections = [
    { key: 'Upcoming', data: upcoming },
    { key: 'Past', data: past },
  ].filter((section) => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <SectionTitle title={section.key} />}
      renderItem={({ item }) => <GameCard game={item} today={today} />}
      ItemSeparatorComponent={RowSeparator}
      SectionSeparatorComponent={RowSeparator}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_PADDING, paddingHorizontal: SCREEN_PADDING },
});
