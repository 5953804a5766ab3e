import path from 'node:path';

import type { CDPSession, Locator, Page } from 'playwright-core';

/** A position in the viewport, in CSS pixels. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** A control's exact accessible name, a locator, or a position. */
type TouchTarget = string | Locator | ScreenPoint;

const CONTROL_ROLES = ['radio', 'checkbox', 'switch', 'tab', 'link'] as const;
const ANIMATION_DURATION_MS = 400;
const LONG_PRESS_DURATION_MS = 800;
const MOVES_PER_SEGMENT = 8;
/** The first page load waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 600_000;

/** Drives the dev entry in Chromium by touch, and saves screenshots of it. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly session: CDPSession,
    private readonly outputDirectory: string,
  ) {}

  /** Launches the app on empty storage. `query` holds URL parameters, such as `sample&pro`. */
  async openApp(query = ''): Promise<void> {
    await this.page.addInitScript('localStorage.clear()');
    await this.page.goto(`/?${query}`, { timeout: LOAD_TIMEOUT_MS });
    await this.findControl('Playbook').waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  /** Finds the control named `name`. Controls under an open sheet or dialog do not match. */
  findControl(name: string | RegExp): Locator {
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(this.page.getByRole(role, { name, exact: true })),
      this.page.getByRole('button', { name, exact: true }),
    );
  }

  async tapTarget(target: TouchTarget): Promise<void> {
    if (typeof target === 'string') await this.findControl(target).tap();
    else if ('x' in target) await this.page.touchscreen.tap(target.x, target.y);
    else await target.tap();
  }

  async longPressTarget(target: TouchTarget): Promise<void> {
    await this.dispatchTouch('touchStart', [await this.resolvePoint(target)]);
    await this.page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await this.dispatchTouch('touchEnd', []);
  }

  /** Drags one pointer from `start` through each of `waypoints`. */
  async dragPointer(start: TouchTarget, ...waypoints: ScreenPoint[]): Promise<void> {
    let from = await this.resolvePoint(start);
    await this.dispatchTouch('touchStart', [from]);
    for (const to of waypoints) {
      for (let moveIndex = 1; moveIndex <= MOVES_PER_SEGMENT; moveIndex++) {
        const fraction = moveIndex / MOVES_PER_SEGMENT;
        await this.dispatchTouch('touchMove', [
          { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction },
        ]);
      }
      from = to;
    }
    // Lifting a moving pointer starts a fling, and Chromium ignores the tap that ends one.
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.dispatchTouch('touchEnd', []);
  }

  /** Replaces the text of the field labelled `label`. */
  async fillField(label: string, text: string): Promise<void> {
    const options = { name: label, exact: true };
    await this.page
      .getByRole('textbox', options)
      .or(this.page.getByRole('searchbox', options))
      .fill(text);
  }

  /** Puts every play of My plays in a new collection. */
  async createCollection(name: string): Promise<void> {
    await this.tapTarget('Select');
    await this.tapTarget('Select all');
    await this.tapTarget('Collection');
    await this.fillField('Collection name', name);
    await this.tapTarget('Create collection');
  }

  async saveScreenshot(name: string): Promise<void> {
    const filePath = path.join(this.outputDirectory, `${name}.png`);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: filePath });
    console.log(filePath);
  }

  /** Returns the centre of `target`, once it is in view and at rest. */
  async resolvePoint(target: TouchTarget): Promise<ScreenPoint> {
    if (typeof target === 'object' && 'x' in target) return target;

    const locator = typeof target === 'string' ? this.findControl(target) : target;
    await locator.scrollIntoViewIfNeeded();
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.getByTestId('touch-blocker').waitFor({ state: 'detached' });
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator.toString()} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  private async dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: ScreenPoint[],
  ): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
