import { FORMAT_LABELS } from '@/domain/format';
import type { Format } from '@/domain/schemas/common';
import type { Play } from '@/domain/schemas/play';

import { createSearchIndex, searchIndex, type SearchIndex } from './search';

export interface PlayFilter {
  query: string;
  format: Format | null;
  tag: string | null;
}

export const EMPTY_FILTER: PlayFilter = { query: '', format: null, tag: null };

export function indexPlays(plays: readonly Play[]): SearchIndex<Play> {
  return createSearchIndex(plays, (play) => [play.name, ...play.tags]);
}

export function filterPlays(index: SearchIndex<Play>, { query, format, tag }: PlayFilter): Play[] {
  return searchIndex(index, query).filter(
    (play) =>
      (format === null || play.format === format) && (tag === null || play.tags.includes(tag)),
  );
}

/** Names the filtered list, for its PDF: "Playbook", or "Playbook - 3x3 - Inbound". */
export function getListTitle({ format, tag }: PlayFilter): string {
  return ['Playbook', format && FORMAT_LABELS[format], tag].filter(Boolean).join(' - ');
}
