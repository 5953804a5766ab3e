import { visit } from 'jsonc-parser';

import { createInvalidJsonError } from './decodeBody';
import { HttpError } from '../http/httpError';

/** A typical 32 MB backup has 655,000, and one of nothing but freehand points has 2.5 million. */
const MAX_CONTAINER_COUNT = 3_000_000;
const MAX_DEPTH = 32;
const MAX_BACKSLASH_COUNT = 1_000_000;

/**
 * Checks the syntax of all of `json`, and returns its top-level fields that are in `fieldNames`,
 * with arrays and objects left empty. Throws a 400 or 413.
 *
 * `JSON.parse` would build every value, which takes up to 50 times the memory of the text.
 */
export function readEnvelope(json: string, fieldNames: string[]): Record<string, unknown> {
  // The scanner allocates 32 bytes for each escape of a string and each character of whitespace.
  const compactJson = json.replace(/[ \t]{256}/g, (run) => (run.includes('\t') ? '\t' : ' '));
  checkLimit(json.split('\\', MAX_BACKSLASH_COUNT + 2).length - 1, MAX_BACKSLASH_COUNT, 'escapes');

  const envelope: Record<string, unknown> = {};
  let fieldName = '';
  let depth = 0;
  let containerCount = 0;

  function addValue(value: unknown): void {
    if (depth === 1 && fieldNames.includes(fieldName)) envelope[fieldName] = value;
  }

  function beginContainer(emptyValue: object): void {
    addValue(emptyValue);
    depth += 1;
    containerCount += 1;
    checkLimit(depth, MAX_DEPTH, 'levels of nesting');
    checkLimit(containerCount, MAX_CONTAINER_COUNT, 'arrays and objects');
  }

  function endContainer(): void {
    depth -= 1;
  }

  visit(
    compactJson,
    {
      onObjectBegin: () => beginContainer({}),
      onArrayBegin: () => beginContainer([]),
      onObjectEnd: endContainer,
      onArrayEnd: endContainer,
      onLiteralValue: addValue,
      onObjectProperty(name): void {
        if (depth === 1) fieldName = name;
      },
      onError(): never {
        throw createInvalidJsonError();
      },
    },
    { disallowComments: true },
  );
  return envelope;
}

function checkLimit(count: number, maxCount: number, unit: string): void {
  if (count > maxCount) throw new HttpError(413, `body: Exceeds the limit of ${maxCount} ${unit}`);
}
