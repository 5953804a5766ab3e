import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  PixelRatio,
  Platform,
  type TextStyle,
} from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/layout';
import { colours, fontFamilies, type ColourName, typeScale } from '@/constants/theme';

type TextVariant = keyof typeof typeScale;
type FontWeight = keyof typeof fontFamilies;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

const VARIANT_WEIGHTS: Record<TextVariant, FontWeight> = {
  'heading-lg': 'semibold',
  'heading-md': 'semibold',
  title: 'semibold',
  'heading-sm': 'semibold',
  body: 'regular',
  label: 'semibold',
  paragraph: 'regular',
  overline: 'semibold',
  footnote: 'regular',
  caption: 'semibold',
};

const OVERLINE_STYLE: TextStyle = { letterSpacing: 0.5, textTransform: 'uppercase' };

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the font scale of every text in a bar, which does not scroll and so hides content. */
export function CompactFontScale({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/**
 * Android limits the font size by `maxFontSizeMultiplier`, but not the line height, which then
 * overflows a bar. Returns the scale that replaces the system's there, or null.
 */
function getFixedScale(maxFontSizeMultiplier: number | undefined): number | null {
  if (Platform.OS !== 'android' || !maxFontSizeMultiplier) return null;
  return PixelRatio.getFontScale() > maxFontSizeMultiplier ? maxFontSizeMultiplier : null;
}

export function Text({
  variant = 'paragraph',
  colour = 'foreground',
  weight = VARIANT_WEIGHTS[variant],
  style,
  ...textProps
}: TextProps): ReactElement {
  const [fontSize, lineHeight] = typeScale[variant];
  const maxFontSizeMultiplier = textProps.maxFontSizeMultiplier ?? use(MaxFontScaleContext);
  const fixedScale = getFixedScale(maxFontSizeMultiplier);
  const scale = fixedScale ?? 1;
  const variantStyle: TextStyle = {
    color: colours[colour],
    fontFamily: fontFamilies[weight],
    fontSize: fontSize * scale,
    // A line height does not shrink, so iOS would go down to 4 pt over a rounding error in the box.
    lineHeight: textProps.adjustsFontSizeToFit ? undefined : lineHeight * scale,
  };
  return (
    <NativeText
      // NativeWind would wrap even a text that has no classes.
      cssInterop={textProps.className !== undefined}
      allowFontScaling={fixedScale === null}
      style={[variantStyle, variant === 'overline' && OVERLINE_STYLE, style]}
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
    />
  );
}
