import type { Picture } from '@/domain/picture/picture';
import type { Capture } from '@/services/capture/capture';

/** One transparent pixel. */
const BLANK_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAACklEQVR4AWMAAQAABQABNtCI3QAAAABJRU5ErkJggg==';

/** Records the pictures that the app asks for, and paints none. */
export class FakeCapture implements Capture {
  readonly pictures: Picture[] = [];

  readonly Host = (): null => null;

  readonly capturePng = async (picture: Picture): Promise<string> => {
    this.pictures.push(picture);
    return BLANK_PNG;
  };
}
