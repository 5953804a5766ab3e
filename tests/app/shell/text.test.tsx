import { renderAsync, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

async function renderText(fontScale: number, textProps: object) {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await renderAsync(<Text {...textProps}>Horns</Text>);
  const { allowFontScaling, style } = screen.getByText('Horns').props;
  return { allowFontScaling, ...StyleSheet.flatten(style) };
}

describe('Text', () => {
  it('has no line height when it adjusts its font size to fit', async () => {
    const text = await renderText(1, { adjustsFontSizeToFit: true });

    expect(text.lineHeight).toBeUndefined();
  });

  it("is scaled by the system below the text's own limit", async () => {
    const text = await renderText(1.25, { maxFontSizeMultiplier: 1.5 });

    expect(text).toMatchObject({ allowFontScaling: true, fontSize: 14, lineHeight: 20 });
  });

  it('scales itself above that limit on Android only', async () => {
    const text = await renderText(2, { maxFontSizeMultiplier: 1.5 });

    expect(text).toMatchObject(
      Platform.OS === 'android'
        ? { allowFontScaling: false, fontSize: 21, lineHeight: 30 }
        : { allowFontScaling: true, fontSize: 14, lineHeight: 20 },
    );
  });
});
