import { z } from 'zod';

import {
  DEFAULT_STEP_DURATION_MS,
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_PLAY_NAME_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SCENE_COUNT,
  MAX_STEP_DURATION_MS,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TOKEN_COUNT,
  MIN_STEP_DURATION_MS,
} from '@/domain/limits';

import {
  colourSchema,
  formatSchema,
  idSchema,
  jerseyNumberSchema,
  positionSchema,
  timestampSchema,
} from './common';

/** Metres. The range covers the full court and its surround. */
const coordinateSchema = z.number().min(-5).max(33);
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);

export const publicIdSchema = z
  .string()
  .regex(/^[0-9A-Za-z]{10}$/, 'Expected 10 base62 characters');

const tokenSnapshotSchema = z.object({
  kind: z.enum(['OFFENCE', 'DEFENCE', 'BALL']),
  x: coordinateSchema,
  y: coordinateSchema,
  colour: colourSchema,
  number: jerseyNumberSchema.nullable(),
  label: z.string().max(MAX_PLAYER_NAME_LENGTH),
  position: positionSchema.nullable(),
});

const drawingSnapshotSchema = z.object({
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
  points: z.array(pointSchema).min(2).max(MAX_DRAWING_POINT_COUNT),
  colour: colourSchema,
  /** Line width, in points on a phone-sized court. */
  width: z.number().positive().max(20),
});

const sceneSnapshotSchema = z.object({
  order: z.int().min(0),
  /** The duration of each step of the scene. */
  durationMs: z
    .int()
    .min(MIN_STEP_DURATION_MS)
    .max(MAX_STEP_DURATION_MS)
    .default(DEFAULT_STEP_DURATION_MS),
  note: z.string().max(MAX_NOTE_LENGTH).default(''),
  tokens: z.array(tokenSnapshotSchema).max(MAX_TOKEN_COUNT),
  drawings: z.array(drawingSnapshotSchema).max(MAX_DRAWING_COUNT),
});

const tokenSchema = tokenSnapshotSchema.extend({ id: idSchema });
const drawingSchema = drawingSnapshotSchema.extend({ id: idSchema });
const sceneSchema = sceneSnapshotSchema.extend({
  id: idSchema,
  tokens: z.array(tokenSchema).max(MAX_TOKEN_COUNT),
  drawings: z.array(drawingSchema).max(MAX_DRAWING_COUNT),
});

/** Playback matches tokens by index, so every scene must have the same token count. */
function createSceneListSchema<T extends z.ZodType<{ tokens: unknown[] }>>(
  itemSchema: T,
): z.ZodArray<T> {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_SCENE_COUNT)
    .refine(
      (scenes) => scenes.every((scene) => scene.tokens.length === scenes[0]?.tokens.length),
      'Expected the same number of tokens in every scene',
    );
}

/** What a published link holds: no ids, tags or timestamps. */
export const playSnapshotSchema = z.object({
  name: z.string().min(1).max(MAX_PLAY_NAME_LENGTH),
  format: formatSchema,
  courtSide: z.enum(['FULL', 'LEFT', 'RIGHT']),
  scenes: createSceneListSchema(sceneSnapshotSchema),
});

export const playSchema = playSnapshotSchema.extend({
  id: idSchema,
  scenes: createSceneListSchema(sceneSchema),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
  /** Whether the published link shows token labels; null until the coach has chosen. */
  showPlayerNames: z.boolean().nullable(),
  publicId: publicIdSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Point = z.infer<typeof pointSchema>;
export type TokenSnapshot = z.infer<typeof tokenSnapshotSchema>;
export type DrawingSnapshot = z.infer<typeof drawingSnapshotSchema>;
export type SceneSnapshot = z.infer<typeof sceneSnapshotSchema>;
export type PlaySnapshot = z.infer<typeof playSnapshotSchema>;
export type Token = z.infer<typeof tokenSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Play = z.infer<typeof playSchema>;
export type TokenKind = Token['kind'];
export type DrawingType = Drawing['type'];
export type CourtSide = Play['courtSide'];
