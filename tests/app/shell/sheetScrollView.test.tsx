import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from '@/components/shared/SheetScrollView';

/** The focused field covers 300 to 350 pt of the content. */
async function renderFocusedField() {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 200, 50),
  });
  await renderAsync(<SheetScrollView isKeyboardOpen>{null}</SheetScrollView>);
  return { scrollTo: jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear() };
}

async function fireScrollViewEvent(eventName: string, nativeEvent: object) {
  await fireEventAsync(screen.getByTestId('sheet-scroll-view'), eventName, { nativeEvent });
}

describe('a sheet that the keyboard shrinks', () => {
  it('scrolls to a focused field that is now out of view', async () => {
    const { scrollTo } = await renderFocusedField();

    await fireScrollViewEvent('layout', { layout: { height: 200 } });

    expect(scrollTo).toHaveBeenCalledWith({ y: 162, animated: false });
  });

  it('keeps its offset while the focused field is in view', async () => {
    const { scrollTo } = await renderFocusedField();
    await fireScrollViewEvent('scroll', { contentOffset: { y: 250 } });

    await fireScrollViewEvent('layout', { layout: { height: 200 } });

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
