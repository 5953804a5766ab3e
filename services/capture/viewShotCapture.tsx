import { createRef, type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createId } from '@/domain/ids';
import type { Picture } from '@/domain/picture/picture';

import type { Capture, CaptureHostProps } from './capture';

interface CaptureRequest {
  id: string;
  picture: Picture;
  resolve: (png: Promise<string>) => void;
}

const hostRef = createRef<Pick<Capture, 'capturePng'>>();

function CapturedView({
  request,
  PictureView,
}: CaptureHostProps & { request: CaptureRequest }): ReactElement {
  const viewRef = useRef<View>(null);

  // A temporary file can be outside the directories that Expo Go lets a project read.
  async function captureView(): Promise<string> {
    return captureRef(viewRef, { format: 'png', result: 'base64' });
  }

  return (
    <View
      ref={viewRef}
      testID="captured-view"
      aria-hidden
      collapsable={false}
      onLayout={() => request.resolve(captureView())}
      style={styles.capturedView}
    >
      {/* The library's `width` is in points on iOS and pixels on Android, so the view sets the size. */}
      <PictureView picture={request.picture} scale={1 / PixelRatio.get()} />
    </View>
  );
}

function CaptureHost({ PictureView }: CaptureHostProps): ReactElement[] {
  const [requests, setRequests] = useState<CaptureRequest[]>([]);

  useImperativeHandle(
    hostRef,
    () => ({
      capturePng(picture): Promise<string> {
        const id = createId();
        return new Promise<string>((resolve) => {
          setRequests((current) => [...current, { id, picture, resolve }]);
        }).finally(() => setRequests((current) => current.filter((request) => request.id !== id)));
      },
    }),
    [],
  );

  return requests.map((request) => (
    <CapturedView key={request.id} request={request} PictureView={PictureView} />
  ));
}

export const viewShotCapture: Capture = {
  Host: CaptureHost,
  async capturePng(picture) {
    if (!hostRef.current) throw new Error('capturePng requires a mounted Host');
    return hostRef.current.capturePng(picture);
  },
};

const styles = StyleSheet.create({
  capturedView: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
