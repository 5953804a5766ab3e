import { z, type ZodError } from 'zod';

import { MAX_JERSEY_NUMBER } from '@/domain/limits';

export const idSchema = z.uuid();
export const timestampSchema = z.iso.datetime();
export const colourSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a #rrggbb colour');
export const jerseyNumberSchema = z.int().min(0).max(MAX_JERSEY_NUMBER);
export const formatSchema = z.enum(['FIVE', 'THREE']);
export const positionSchema = z.enum(['PG', 'SG', 'SF', 'PF', 'C']);

export type Format = z.infer<typeof formatSchema>;
export type Position = z.infer<typeof positionSchema>;

const MAX_ISSUE_COUNT = 3;

/** Names the first invalid fields on one line: "scenes.0.tokens.2.x: Too big: …". */
export function describeSchemaError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
