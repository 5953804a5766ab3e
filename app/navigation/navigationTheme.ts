import { DefaultTheme, type Theme } from '@react-navigation/native';

import { colours } from '@/constants/theme';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colours.brand,
    background: colours.background,
    card: colours.card,
    text: colours.foreground,
    border: colours.divider,
    notification: colours.accent,
  },
};
