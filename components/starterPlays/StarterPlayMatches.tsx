import { useMemo, type ReactElement } from 'react';

import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { filterStarterPlays } from '@/domain/playbook/starterPlayFilter';
import { formatCount } from '@/domain/text';

interface StarterPlayMatchesProps {
  query: string;
  onPress: (query: string) => void;
}

/** Offers the starter plays that a search of the coach's own plays also matches. */
export function StarterPlayMatches({
  query,
  onPress,
}: StarterPlayMatchesProps): ReactElement | null {
  const matches = useMemo(() => filterStarterPlays({ query, category: null }), [query]);
  if (query.trim() === '' || matches.length === 0) return null;
  return (
    <Card>
      <ListItem
        icon="book-open-variant"
        title={`Show ${formatCount(matches.length, 'matching starter play')}`}
        onPress={() => onPress(query)}
      />
    </Card>
  );
}
