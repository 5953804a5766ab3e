import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PictureView } from '@/components/export/PictureView';
import { buildScenePicture } from '@/domain/picture/playCard';
import { viewShotCapture } from '@/services/capture/viewShotCapture';
import { buildSetPlay } from '@/tests/support/sceneBuilders';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const HIDDEN = { includeHiddenElements: true };
const picture = buildScenePicture(buildSetPlay({ name: 'Horns' }), 0);

beforeEach(() => {
  jest.mocked(captureRef).mockReset().mockResolvedValue('UE5H');
  render(<viewShotCapture.Host PictureView={PictureView} />);
});

function startCapture() {
  const onSettled = jest.fn();
  act(() => void viewShotCapture.capturePng(picture).then(onSettled, onSettled));
  return onSettled;
}

function getCapturedView() {
  return screen.getByTestId('captured-view', HIDDEN);
}

async function finishLayout() {
  await act(async () => fireEvent(getCapturedView(), 'layout'));
}

describe('viewShotCapture', () => {
  it('renders the picture in a view that Android keeps', () => {
    startCapture();

    expect(getCapturedView()).toHaveProp('collapsable', false);
    expect(getCapturedView()).toHaveTextContent(/Horns/);
  });

  it("sizes the view to the picture's pixels", () => {
    startCapture();

    const { scale } = screen.UNSAFE_getByType(PictureView).props;
    expect(PixelRatio.getPixelSizeForLayoutSize(picture.width * scale)).toBe(1080);
  });

  it('captures nothing before the view has a size', () => {
    startCapture();

    expect(captureRef).not.toHaveBeenCalled();
  });

  it('resolves to the PNG in base64', async () => {
    const onSettled = startCapture();

    await finishLayout();

    expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: 'png', result: 'base64' });
    expect(onSettled).toHaveBeenCalledWith('UE5H');
  });

  it('keeps the view mounted until the library answers', async () => {
    jest.mocked(captureRef).mockReturnValue(new Promise(() => {}));
    startCapture();

    await finishLayout();

    expect(getCapturedView()).toBeOnTheScreen();
  });

  it('removes the view after the capture', async () => {
    startCapture();

    await finishLayout();

    expect(screen.queryByTestId('captured-view', HIDDEN)).toBeNull();
  });

  it("rejects with the library's error", async () => {
    const error = new Error('Failed to snapshot view tag 2');
    jest.mocked(captureRef).mockRejectedValue(error);
    const onSettled = startCapture();

    await finishLayout();

    expect(onSettled).toHaveBeenCalledWith(error);
  });
});
