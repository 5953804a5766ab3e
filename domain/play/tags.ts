import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/domain/limits';
import { normalizeLine } from '@/domain/text';

type TagResult = { ok: true; tags: string[] } | { ok: false; message: string };

function findSameTag(tags: string[], tag: string): string | undefined {
  return tags.find((candidate) => candidate.toLowerCase() === tag.toLowerCase());
}

/**
 * Adds the tags typed in `text`, which may be comma-separated or start with "#". A tag that is
 * already in `libraryTags` takes that spelling, so that the Playbook shows one chip for it.
 */
export function addTags(tags: string[], text: string, libraryTags: string[]): TagResult {
  const result = [...tags];
  for (const part of text.split(/[,;]|(?:^|\s)#/)) {
    const tag = normalizeLine(part).replace(/^#/, '');
    if (tag.length > MAX_TAG_LENGTH) {
      return { ok: false, message: `Use up to ${MAX_TAG_LENGTH} characters in a tag.` };
    }
    if (tag !== '' && !findSameTag(result, tag)) result.push(findSameTag(libraryTags, tag) ?? tag);
  }
  if (result.length > MAX_TAG_COUNT) {
    return { ok: false, message: `A play holds up to ${MAX_TAG_COUNT} tags.` };
  }
  return { ok: true, tags: result };
}
