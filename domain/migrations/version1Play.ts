import { z } from 'zod';

import {
  colourSchema,
  formatSchema,
  idSchema,
  jerseyNumberSchema,
  positionSchema,
  timestampSchema,
} from '@/domain/schemas/common';
import { createSceneListSchema, publicIdSchema } from '@/domain/schemas/play';

// The limits are literals because version 1 is fixed, whatever `domain/limits.ts` later says.

const coordinateSchema = z.number().min(-5).max(33);

const tokenSchema = z.object({
  kind: z.enum(['OFFENCE', 'DEFENCE', 'BALL']),
  x: coordinateSchema,
  y: coordinateSchema,
  colour: colourSchema,
  number: jerseyNumberSchema.nullable(),
  label: z.string().max(30),
  position: positionSchema.nullable(),
});

const drawingSchema = z.object({
  type: z.enum([
    'ARROW_SOLID',
    'ARROW_DOTTED',
    'ARROW_DASHED',
    'DRIBBLE',
    'SCREEN',
    'FREEHAND',
    'RECT',
    'CIRCLE',
  ]),
  points: z
    .array(z.tuple([coordinateSchema, coordinateSchema]))
    .min(2)
    .max(500),
  colour: colourSchema,
  width: z.number().positive().max(20),
});

const sceneSchema = z.object({
  order: z.int().min(0),
  durationMs: z.int().min(250).max(10_000).default(1500),
  note: z.string().max(280).default(''),
  tokens: z.array(tokenSchema).max(30),
  drawings: z.array(drawingSchema).max(200),
});

export const version1SnapshotSchema = z.object({
  name: z.string().min(1).max(60),
  format: formatSchema,
  courtSide: z.enum(['FULL', 'LEFT', 'RIGHT']),
  scenes: createSceneListSchema(sceneSchema),
});

export const version1PlaySchema = version1SnapshotSchema.extend({
  id: idSchema,
  scenes: createSceneListSchema(
    sceneSchema.extend({
      id: idSchema,
      tokens: z.array(tokenSchema.extend({ id: idSchema })).max(30),
      drawings: z.array(drawingSchema.extend({ id: idSchema })).max(200),
    }),
  ),
  tags: z.array(z.string().min(1).max(24)).max(5),
  publicId: publicIdSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Version1Scene = z.infer<typeof sceneSchema>;
export type Version1Snapshot = z.infer<typeof version1SnapshotSchema>;
export type Version1Play = z.infer<typeof version1PlaySchema>;
