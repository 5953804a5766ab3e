import type { ZodError } from 'zod';

const MAX_ISSUE_COUNT = 3;

/** Names the first invalid fields on one line: "scenes.0.tokens.2.x: Too big: …". */
export function describeSchemaError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
