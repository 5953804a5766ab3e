/**
 * Every action that can need Pro. All others are free, also after Pro has lapsed: opening, editing
 * and playing existing scenes, copying or stopping an existing link, backup and restore.
 */
export type GatedAction =
  | { type: 'addScene' }
  | { type: 'duplicateScene' }
  | { type: 'addOption' }
  | { type: 'duplicatePlay'; sceneCount: number }
  | { type: 'publishPlay' }
  | { type: 'exportFile' };

const FREE_SCENE_COUNT = 1;

export function isActionAllowed(action: GatedAction, isPro: boolean): boolean {
  if (isPro) return true;
  return action.type === 'duplicatePlay' && action.sceneCount <= FREE_SCENE_COUNT;
}
