import type { CDPSession } from 'playwright-core';

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Long presses, drags and multitouch. Playwright's own touchscreen can only tap. */
export class Touchscreen {
  private readonly activeTouches = new Map<number, Point & { readonly id: number }>();

  constructor(private readonly session: CDPSession) {}

  async startTouch(point: Point, id = 0): Promise<void> {
    await this.updateTouch('touchStart', point, id);
  }

  async moveTouch(point: Point, id = 0): Promise<void> {
    await this.updateTouch('touchMove', point, id);
  }

  async endTouch(id = 0): Promise<void> {
    const touchPoints = [...this.activeTouches.values()].filter((touch) => touch.id === id);
    this.activeTouches.delete(id);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  /** Queues all the events at once, so that a slow machine cannot stretch a tap into a hold. */
  async tapPoints(...points: Point[]): Promise<void> {
    await Promise.all(points.flatMap((point) => [this.startTouch(point), this.endTouch()]));
  }

  /** Moves an active touch from `start` by `offset`, through intermediate points. */
  async dragTouch(start: Point, offset: Point, stepCount = 8): Promise<void> {
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      await this.moveTouch({ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction });
    }
  }

  private async updateTouch(
    type: 'touchStart' | 'touchMove',
    point: Point,
    id: number,
  ): Promise<void> {
    this.activeTouches.set(id, { ...point, id });
    const touchPoints = [...this.activeTouches.values()];
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
