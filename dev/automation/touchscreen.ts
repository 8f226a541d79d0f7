import type { CDPSession } from 'playwright-core';

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Holds, slides and overlapping fingers. Playwright's own touchscreen can only tap. */
export class Touchscreen {
  private readonly fingers = new Map<number, Point & { readonly id: number }>();

  constructor(private readonly session: CDPSession) {}

  async pressFinger(point: Point, id = 0): Promise<void> {
    await this.updateFinger('touchStart', point, id);
  }

  async moveFinger(point: Point, id = 0): Promise<void> {
    await this.updateFinger('touchMove', point, id);
  }

  async liftFinger(id = 0): Promise<void> {
    const touchPoints = [...this.fingers.values()].filter((finger) => finger.id === id);
    this.fingers.delete(id);
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  /** Queues all the events at once, so that a slow machine cannot stretch a tap into a hold. */
  async tapPoints(...points: Point[]): Promise<void> {
    await Promise.all(points.flatMap((point) => [this.pressFinger(point), this.liftFinger()]));
  }

  /** Moves a pressed finger from `start` by `offset`, through intermediate points. */
  async slideFinger(start: Point, offset: Point, stepCount = 8): Promise<void> {
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      await this.moveFinger({ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction });
    }
  }

  private async updateFinger(
    type: 'touchStart' | 'touchMove',
    point: Point,
    id: number,
  ): Promise<void> {
    this.fingers.set(id, { ...point, id });
    const touchPoints = [...this.fingers.values()];
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
