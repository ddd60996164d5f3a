import type { CDPSession, Locator, Page } from '@playwright/test';
import { delay, invariant } from 'es-toolkit';

const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 800;
const DOUBLE_TAP_INTERVAL_MS = 80;
/** Longer than the window from which gesture recognizers compute a velocity. */
const REST_DURATION_MS = 150;
const SWIPE_DISTANCE = 200;
const SWIPE_OFFSETS = {
  left: { x: -SWIPE_DISTANCE, y: 0 },
  right: { x: SWIPE_DISTANCE, y: 0 },
  up: { x: 0, y: -SWIPE_DISTANCE },
  down: { x: 0, y: SWIPE_DISTANCE },
};

interface Point {
  x: number;
  y: number;
}

/** A point in CSS pixels of the viewport, or the centre of an element. */
type Target = Point | Locator;

async function resolvePoint(target: Target): Promise<Point> {
  if ('x' in target) return target;
  const element = await target.elementHandle();
  await element?.waitForElementState('stable');
  const box = await target.boundingBox();
  invariant(box, `target ${target} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends one finger's touch input through the browser's input pipeline. */
export class TouchDriver {
  private readonly page: Page;
  private readonly session: CDPSession;
  private point: Point = { x: 0, y: 0 };

  constructor(page: Page, session: CDPSession) {
    this.page = page;
    this.session = session;
  }

  /** Moves by `offset` and releases at rest. */
  async dragBy(target: Target, offset: Partial<Point>) {
    await this.startTouch(target);
    await this.moveTouch(offset);
    await delay(REST_DURATION_MS);
    await this.endTouch();
  }

  /** Moves across `target` and releases in motion. */
  async swipeAcross(target: Target, direction: keyof typeof SWIPE_OFFSETS) {
    const center = await resolvePoint(target);
    const offset = SWIPE_OFFSETS[direction];
    await this.startTouch({ x: center.x - offset.x / 2, y: center.y - offset.y / 2 });
    await this.moveTouch(offset, 6);
    await this.endTouch();
  }

  async longPress(target: Target) {
    await this.startTouch(target);
    await delay(LONG_PRESS_DURATION_MS);
    await this.endTouch();
  }

  async doubleTap(target: Target) {
    await this.startTouch(target);
    await this.endTouch();
    await delay(DOUBLE_TAP_INTERVAL_MS);
    await this.page.touchscreen.tap(this.point.x, this.point.y);
  }

  async startTouch(target: Target) {
    this.point = await resolvePoint(target);
    await this.page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [this.point] });
  }

  async moveTouch({ x = 0, y = 0 }: Partial<Point>, stepCount = 16) {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      this.point = { x: this.point.x + x / stepCount, y: this.point.y + y / stepCount };
      await delay(FRAME_DURATION_MS);
      await this.session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [this.point] });
    }
  }

  async endTouch() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
