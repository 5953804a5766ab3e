import { z } from 'zod';

import { collectionSchema } from './collection';
import { savedFormationSchema } from './formation';
import { gameRecordSchema } from './game';
import { linkSchema } from './link';
import { playSchema } from './play';
import { squadRecordSchema } from './squad';

/** Each kind of record, in write order: a record is stored before any that depends on it. */
export const RECORD_SCHEMAS = {
  links: linkSchema,
  plays: playSchema,
  collections: collectionSchema,
  formations: savedFormationSchema,
  squads: squadRecordSchema,
  games: gameRecordSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export const RECORD_KINDS = z.object(RECORD_SCHEMAS).keyof().options;

/**
 * Everything that a coach has created, which is also what a backup holds. Links are keyed by their
 * edit secret, and the other records by their id.
 */
export type Library = {
  [Kind in RecordKind]: Record<string, z.infer<(typeof RECORD_SCHEMAS)[Kind]>>;
};

export const EMPTY_LIBRARY: Library = {
  links: {},
  plays: {},
  collections: {},
  formations: {},
  squads: {},
  games: {},
};
