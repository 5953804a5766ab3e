import type { ReactElement } from 'react';

import { Stepper } from '@/components/ui/Stepper';
import { removeDuplicates, getItem } from '@/domain/arrays';
import { DEFAULT_PACE_MS, MAX_PACE_MS, MIN_PACE_MS } from '@/domain/limits';

/** Scene durations that are round percentages of game speed, from the slowest. */
const PACES_MS = [
  MAX_PACE_MS,
  6000,
  3000,
  2000,
  DEFAULT_PACE_MS,
  1200,
  1000,
  750,
  500,
  MIN_PACE_MS,
];

function formatPace(paceMs: number): string {
  if (paceMs === DEFAULT_PACE_MS) return 'Game speed';
  return `${Math.round((100 * DEFAULT_PACE_MS) / paceMs)}% speed`;
}

interface PaceStepperProps {
  paceMs: number;
  onChange: (paceMs: number) => void;
}

export function PaceStepper({ paceMs, onChange }: PaceStepperProps): ReactElement {
  // A stored pace can lie between two steps.
  const pacesMs = removeDuplicates([...PACES_MS, paceMs]).sort((first, second) => second - first);
  return (
    <Stepper
      label="Pace"
      hasWideValue
      value={pacesMs.indexOf(paceMs)}
      min={0}
      max={pacesMs.length - 1}
      formatValue={(index) => formatPace(getItem(pacesMs, index))}
      onChange={(index) => onChange(getItem(pacesMs, index))}
    />
  );
}
