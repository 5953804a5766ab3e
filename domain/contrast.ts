import { colours } from '@/constants/theme';

/** The relative luminance at which white and the foreground colour have equal contrast. */
const EQUAL_CONTRAST_LUMINANCE = 0.215;

/** Returns the WCAG relative luminance of a `#rrggbb` colour. */
function getLuminance(hex: string): number {
  const getChannel = (startIndex: number): number => {
    const value = parseInt(hex.slice(startIndex, startIndex + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

export function isLightColour(hex: string): boolean {
  return getLuminance(hex) > EQUAL_CONTRAST_LUMINANCE;
}

/** Returns the text colour, light or dark, that reads better on `backgroundHex`. */
export function getContrastColour(backgroundHex: string): string {
  return isLightColour(backgroundHex) ? colours.foreground : colours.card;
}
