import { z } from 'zod';

import {
  MAX_COORDINATE,
  MAX_DRAWING_COUNT,
  MAX_DRAWING_POINT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_NAME_LENGTH,
  MAX_PLAY_NAME_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SCENE_COUNT,
  MAX_PACE_MS,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TOKEN_COUNT,
  MIN_COORDINATE,
  MIN_PACE_MS,
} from '@/domain/limits';

import {
  colourSchema,
  formatSchema,
  idSchema,
  jerseyNumberSchema,
  positionSchema,
  timestampSchema,
} from './common';

const coordinateSchema = z.number().min(MIN_COORDINATE).max(MAX_COORDINATE);
const pointSchema = z.tuple([coordinateSchema, coordinateSchema]);

export const publicIdSchema = z
  .string()
  .regex(/^[0-9A-Za-z]{10}$/, 'Expected 10 base62 characters');

export const courtSideSchema = z.enum(['FULL', 'LEFT', 'RIGHT']);

export const tokenSchema = z.object({
  id: idSchema,
  kind: z.enum(['OFFENCE', 'DEFENCE', 'BALL', 'COACH', 'CONE']),
  colour: colourSchema,
  number: jerseyNumberSchema.nullable(),
  label: z.string().max(MAX_PLAYER_NAME_LENGTH),
  position: positionSchema.nullable(),
  /** Whom a defender guards, or which of a zone's five positions they play. Null stands still. */
  assignment: z
    .union([z.object({ attackerId: idSchema }), z.object({ slotIndex: z.int().min(0).max(4) })])
    .nullable(),
  /** Who holds a ball at the start of the scene. */
  holderId: idSchema.nullable(),
  /** If false, `x`, `y` and `holderId` are derived: from the previous scene, or the assignment. */
  hasPositionOverride: z.boolean(),
  x: coordinateSchema,
  y: coordinateSchema,
});

const actionSchema = z.object({
  /** A player, or the loose ball that a pass or shot starts from. */
  actorId: idSchema,
  /** The receiver, the teammate screened for, or the loose ball that a run collects. */
  targetId: idSchema.nullable(),
  /** True if the arrow was dragged onto its target, and so ends wherever the target is. */
  isAnchored: z.boolean(),
  /** From the target to the point that the arrow aims at, for a screen on their defender. */
  anchorOffset: z.tuple([z.number().min(-38).max(38), z.number().min(-38).max(38)]).optional(),
  timing: z.enum(['AUTO', 'WITH_PREVIOUS', 'AFTER_PREVIOUS']),
});

const drawingSnapshotSchema = z.object({
  type: z.enum([
    'ARROW_SOLID',
    'ARROW_DOTTED',
    'ARROW_DASHED',
    'DRIBBLE',
    'SCREEN',
    'HANDOFF',
    'FREEHAND',
    'RECT',
    'CIRCLE',
    'TEXT',
  ]),
  colour: colourSchema,
  /** Line width, in points on a phone-sized court. */
  width: z.number().positive().max(20),
  /** Null for a sketch, and for every drawing that is not an arrow. */
  action: actionSchema.nullable(),
  /** Present only on a `TEXT` drawing, whose two points are both its centre. */
  text: z.string().max(MAX_TEXT_LENGTH).optional(),
  points: z.array(pointSchema).min(2).max(MAX_DRAWING_POINT_COUNT),
});

const sceneSnapshotSchema = z.object({
  order: z.int().min(0),
  /** The pace: every duration in the scene scales by `durationMs / DEFAULT_PACE_MS`. */
  durationMs: z.int().min(MIN_PACE_MS).max(MAX_PACE_MS),
  note: z.string().max(MAX_NOTE_LENGTH),
  /** Null for a scene that every option shares. */
  optionId: idSchema.nullable(),
  /** True if playback fades to this scene, and does not move the tokens to their starts in it. */
  startsWithFade: z.boolean(),
  tokens: z.array(tokenSchema).max(MAX_TOKEN_COUNT),
  drawings: z.array(drawingSnapshotSchema).max(MAX_DRAWING_COUNT),
});

const drawingSchema = drawingSnapshotSchema.extend({ id: idSchema });
const sceneSchema = sceneSnapshotSchema.extend({
  id: idSchema,
  drawings: z.array(drawingSchema).max(MAX_DRAWING_COUNT),
  /** The actor of each erased action that has not been replaced. It is never published. */
  erasedActorIds: z.array(idSchema).max(MAX_DRAWING_COUNT).optional(),
});

const optionSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_OPTION_NAME_LENGTH),
});

const defenceSchema = z.object({
  defenceId: z.enum(['man', '2-3', '3-2', '1-3-1', '1-2-1-1', '2-2-1']),
  /** The basket that the defenders protect. */
  basketSide: z.enum(['LEFT', 'RIGHT']),
  isSwitchingEnabled: z.boolean(),
});

/** Playback matches tokens by index, so every scene must have the same token count. */
export function createSceneListSchema<T extends z.ZodType<{ tokens: unknown[] }>>(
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

const playContentSchema = z.object({
  name: z.string().min(1).max(MAX_PLAY_NAME_LENGTH),
  format: formatSchema,
  courtSide: courtSideSchema,
  defence: defenceSchema.nullable(),
  options: z.array(optionSchema).max(MAX_OPTION_COUNT),
  /** The shared scenes, then the scenes of each option in the order of `options`. */
  scenes: createSceneListSchema(sceneSnapshotSchema).refine(
    (scenes) => scenes[0]?.optionId === null,
    'Expected the first scene to have no optionId',
  ),
});

export const SNAPSHOT_VERSION = 2;

/** What a published link holds: no tags or timestamps, and only the ids that it refers to. */
export const playSnapshotSchema = playContentSchema.extend({
  version: z.literal(SNAPSHOT_VERSION),
});

export const playSchema = playContentSchema.extend({
  id: idSchema,
  scenes: createSceneListSchema(sceneSchema),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
  /** Names in the play's texts whose token or squad player has gone. Never published. */
  formerPlayerNames: z.array(z.string()).optional(),
  publicId: publicIdSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export type Point = z.infer<typeof pointSchema>;
export type Token = z.infer<typeof tokenSchema>;
export type Action = z.infer<typeof actionSchema>;
export type DrawingSnapshot = z.infer<typeof drawingSnapshotSchema>;
export type SceneSnapshot = z.infer<typeof sceneSnapshotSchema>;
/** What a stored play and a published one have in common: all that drawing and playback need. */
export type PlayContent = z.infer<typeof playContentSchema>;
export type PlaySnapshot = z.infer<typeof playSnapshotSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
export type Scene = z.infer<typeof sceneSchema>;
export type Play = z.infer<typeof playSchema>;
export type Defence = z.infer<typeof defenceSchema>;
export type TokenKind = Token['kind'];
export type DrawingType = Drawing['type'];
export type CourtSide = Play['courtSide'];
