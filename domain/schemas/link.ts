import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { publicIdSchema } from './play';

export const editSecretSchema = z
  .string()
  .regex(/^[\w-]{20,128}$/, 'Expected 20 to 128 URL-safe characters');

/** Identifies a link and authorises changes to it. Only the server knows what the link shows. */
export const linkSchema = z.object({
  editSecret: editSecretSchema,
  kind: z.enum(['play', 'collection']),
  /** The id of the play or collection, which may no longer exist. */
  subjectId: idSchema,
  /** The subject's name at the last publish. */
  title: z.string(),
  /** Null until a response to the first publish arrives. */
  publicId: publicIdSchema.nullable(),
  /** True from the decision to stop the link until the server confirms its deletion. */
  isStopPending: z.boolean(),
  /** Each play that was ever sent to a collection's link, for when the link cannot be read. */
  playIds: z.array(idSchema),
  /** Each player whom the subject's texts have named at a publish. Never uploaded to the link. */
  mentionedPlayers: z
    .array(z.object({ name: z.string(), numberText: z.string().nullable() }))
    .optional(),
  /** The time of the last request to create the link. */
  createdAt: timestampSchema,
});

export type Link = z.infer<typeof linkSchema>;
export type LinkKind = Link['kind'];

/** The play or collection that a link publishes. */
export interface LinkSubject {
  kind: LinkKind;
  id: string;
}
