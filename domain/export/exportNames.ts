import { MAX_COLLECTION_NAME_LENGTH, MAX_TAG_LENGTH } from '@/domain/limits';
import {
  createNameReplacer,
  type KnownPlayer,
  removePlayerNames,
} from '@/domain/sharing/playerNames';
import { mapInTimeSlices, type ProgressListener, yieldToEventLoop } from '@/domain/timeSlices';

import type { ExportContent } from './exportRequest';

/** Removes names as a link does, and also from the tags and the title, which only a file shows. */
export async function removeExportNames(
  { plays, title }: ExportContent,
  players: readonly KnownPlayer[],
  onProgress: ProgressListener,
): Promise<ExportContent> {
  const replaceNames = createNameReplacer(players);
  await yieldToEventLoop();
  const namelessPlays = await mapInTimeSlices(
    plays,
    (play) => ({
      ...removePlayerNames(play, players),
      tags: play.tags.map((tag) => replaceNames(tag, MAX_TAG_LENGTH)),
    }),
    onProgress,
  );
  return { plays: namelessPlays, title: replaceNames(title, MAX_COLLECTION_NAME_LENGTH) };
}
