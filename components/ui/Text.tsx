import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colours, fontFamilies, type ColourName, type typeScale } from '@/constants/theme';

type TextVariant = keyof typeof typeScale;
type FontWeight = keyof typeof fontFamilies;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

const VARIANTS: Record<TextVariant, { className: string; weight: FontWeight }> = {
  'heading-lg': { className: 'text-heading-lg', weight: 'semibold' },
  'heading-md': { className: 'text-heading-md', weight: 'semibold' },
  title: { className: 'text-title', weight: 'semibold' },
  'heading-sm': { className: 'text-heading-sm', weight: 'semibold' },
  body: { className: 'text-body', weight: 'regular' },
  label: { className: 'text-label', weight: 'semibold' },
  paragraph: { className: 'text-paragraph', weight: 'regular' },
  overline: { className: 'text-overline uppercase tracking-[0.5px]', weight: 'semibold' },
  footnote: { className: 'text-footnote', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'semibold' },
};

export function Text({
  variant = 'paragraph',
  colour = 'foreground',
  weight = VARIANTS[variant].weight,
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANTS[variant].className} ${className}`}
      style={[{ color: colours[colour], fontFamily: fontFamilies[weight] }, style]}
      {...textProps}
    />
  );
}
