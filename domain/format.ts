import type { Format } from '@/domain/schemas/common';

export const FORMAT_LABELS: Record<Format, string> = { FIVE: '5v5', THREE: '3x3' };

export const FORMAT_OPTIONS: { value: Format; label: string }[] = [
  { value: 'FIVE', label: FORMAT_LABELS.FIVE },
  { value: 'THREE', label: FORMAT_LABELS.THREE },
];

/** The number of players that one team has on court. */
export const LINEUP_SIZES: Record<Format, number> = { FIVE: 5, THREE: 3 };
