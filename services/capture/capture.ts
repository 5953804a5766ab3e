import type { ComponentType } from 'react';

import type { Picture } from '@/domain/picture/picture';

export interface PictureViewProps {
  picture: Picture;
  /** Points per pixel of `picture`. */
  scale: number;
}

export interface CaptureHostProps {
  PictureView: ComponentType<PictureViewProps>;
}

export interface Capture {
  /** Renders each picture while it is captured. Mount it once, beneath the screens. */
  Host: ComponentType<CaptureHostProps>;
  /** Resolves to a PNG of `picture`, in base64. */
  capturePng(picture: Picture): Promise<string>;
}
