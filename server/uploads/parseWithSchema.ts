import { z } from 'zod';

import { HttpError } from '../http/httpError';

type Schema = z.core.$ZodType;

/** Returns the parsed value, or throws a 400 that names the first invalid field. */
export function parseWithSchema<T>(schema: z.ZodType<T>, value: unknown): T {
  if (schema.validate(value)) return schema.parse(value);
  throw new HttpError(400, describeFirstIssue(schema, value, []) ?? 'body: Invalid input');
}

/**
 * Checks a container's items before the container. `safeParse` on the whole value would collect
 * every issue, and a 2 MB body can have three million.
 */
function describeFirstIssue(schema: Schema, value: unknown, path: PropertyKey[]): string | null {
  if (schema instanceof z.ZodPipe) return describeFirstIssue(schema.in, value, path);

  for (const [key, itemSchema, item] of listItems(schema, value)) {
    const description = describeFirstIssue(itemSchema, item, [...path, key]);
    if (description) return description;
  }
  const issue = z.safeParse(schema, value).error?.issues[0];
  return issue ? `${[...path, ...issue.path].join('.') || 'body'}: ${issue.message}` : null;
}

function* listItems(schema: Schema, value: unknown): Generator<[PropertyKey, Schema, unknown]> {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    for (const [index, item] of value.entries()) yield [index, schema.element, item];
  } else if (schema instanceof z.ZodObject && value instanceof Object) {
    for (const [key, fieldSchema] of Object.entries<Schema>(schema.shape)) {
      yield [key, fieldSchema, Reflect.get(value, key)];
    }
  }
}
