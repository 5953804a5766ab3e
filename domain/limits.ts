export const MAX_PLAY_NAME_LENGTH = 60;
export const MAX_PLAY_BYTES = 1_000_000;
export const MAX_SCENE_COUNT = 50;
export const MAX_TOKEN_COUNT = 40;
export const MAX_OPTION_COUNT = 4;
export const MAX_OPTION_NAME_LENGTH = 24;
export const MAX_TAG_COUNT = 5;
export const MAX_TAG_LENGTH = 24;

export const MAX_DRAWING_COUNT = 200;
export const MAX_NOTE_LENGTH = 280;
export const MIN_PACE_MS = 250;
export const MAX_PACE_MS = 10_000;
export const DEFAULT_PACE_MS = 1500;
export const MAX_DRAWING_POINT_COUNT = 500;
export const MAX_TEXT_LENGTH = 40;
/** In metres. The range covers the full court and its surround. */
export const MIN_COORDINATE = -5;
export const MAX_COORDINATE = 33;

export const MAX_SQUAD_NAME_LENGTH = 40;
export const MAX_PLAYER_NAME_LENGTH = 30;
export const MAX_JERSEY_NUMBER = 99;
export const MAX_MERIT = 5;
export const MAX_ROSTER_ROW_COUNT = 200;

export const MAX_OPPONENT_NAME_LENGTH = 40;
export const MAX_PERIOD_COUNT = 8;
export const MAX_PERIOD_MINUTES = 20;
export const MAX_BLOCK_COUNT = 4;

export const MAX_COLLECTION_NAME_LENGTH = 60;
export const MAX_COLLECTION_PLAY_COUNT = 60;
export const MAX_COLLECTION_BYTES = 2_000_000;
export const MAX_LINK_BYTES = { play: MAX_PLAY_BYTES, collection: MAX_COLLECTION_BYTES };

export const MAX_GIF_DURATION_MS = 60_000;

export const MAX_BACKUP_BYTES = 32_000_000;
