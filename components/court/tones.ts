import type { ColourName } from '@/constants/theme';

/** The background that a playback control is drawn on. */
export type Tone = 'light' | 'dark';

type ColourRole = 'foreground' | 'secondary' | 'control' | 'track' | 'selected' | 'onSelected';

export const TONE_COLOURS: Record<Tone, Record<ColourRole, ColourName>> = {
  light: {
    foreground: 'foreground',
    secondary: 'foreground-secondary',
    control: 'control',
    track: 'input-outline',
    selected: 'brand',
    onSelected: 'card',
  },
  dark: {
    foreground: 'card',
    secondary: 'dark-foreground-secondary',
    control: 'dark-control',
    track: 'dark-divider',
    selected: 'card',
    onSelected: 'foreground',
  },
};
