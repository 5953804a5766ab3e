import { describe, expect, it } from 'vitest';

import { isActionAllowed, type GatedAction } from '@/domain/pro/proGate';

const PRO_ACTIONS: GatedAction[] = [
  { type: 'addScene' },
  { type: 'duplicateScene' },
  { type: 'duplicatePlay', sceneCount: 2 },
  { type: 'publishPlay' },
  { type: 'exportFile' },
];

describe('isActionAllowed', () => {
  it.each(PRO_ACTIONS)('refuses %j without Pro', (action) => {
    expect(isActionAllowed(action, false)).toBe(false);
  });

  it.each(PRO_ACTIONS)('allows %j with Pro', (action) => {
    expect(isActionAllowed(action, true)).toBe(true);
  });

  it('allows duplicating a one-scene play without Pro', () => {
    expect(isActionAllowed({ type: 'duplicatePlay', sceneCount: 1 }, false)).toBe(true);
  });
});
