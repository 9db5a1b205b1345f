import type { Size } from './imageSize';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_TIMEOUT_MS = 300;
const TAP_TOLERANCE_PT = 10;
const SWIPE_DISTANCE_PT = 60;

/** Measured from the center of the viewport. */
export type Point = { x: number; y: number };

export type Transform = Point & { scale: number };
export type GestureEnd = { transform: Transform; pageOffset: -1 | 0 | 1 };

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };

function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function measureTouches([first = { x: 0, y: 0 }, second = first]: Point[]): {
  center: Point;
  spread: number;
} {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: getDistance(first, second),
  };
}

/** Scales the image so that the point of it that was at `from` is now at `to`. */
function scaleAround(transform: Transform, scale: number, from: Point, to: Point): Transform {
  const ratio = scale / transform.scale;
  return {
    scale,
    x: to.x - (from.x - transform.x) * ratio,
    y: to.y - (from.y - transform.y) * ratio,
  };
}

/** Keeps the edges of a zoomed image from moving inside the viewport. */
function clampTransform({ x, y, scale }: Transform, image: Size, viewport: Size): Transform {
  const aspectRatio = image.width / image.height || 1;
  const maxX = Math.max(
    0,
    (Math.min(viewport.width, viewport.height * aspectRatio) * scale - viewport.width) / 2,
  );
  const maxY = Math.max(
    0,
    (Math.min(viewport.height, viewport.width / aspectRatio) * scale - viewport.height) / 2,
  );
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Turns touches into pinch, pan, double-tap zoom and swipe. ScrollView zooms only on iOS. */
export class ViewerGesture {
  private transform = IDENTITY_TRANSFORM;
  private origin = { touches: [] as Point[], transform: IDENTITY_TRANSFORM };
  private kind: 'tap' | 'drag' | 'pinch' = 'tap';
  private lastTapAtMs = -Infinity;

  resetZoom(): void {
    this.transform = IDENTITY_TRANSFORM;
  }

  beginTouch(touches: Point[]): void {
    this.origin = { touches, transform: this.transform };
    this.kind = 'tap';
  }

  moveTouch(touches: Point[]): Transform {
    // Adding or lifting a finger moves the center, so measurement starts again from here.
    if (touches.length !== this.origin.touches.length)
      this.origin = { touches, transform: this.transform };
    const start = measureTouches(this.origin.touches);
    const current = measureTouches(touches);

    if (touches.length > 1) this.kind = 'pinch';
    else if (this.kind === 'tap' && getDistance(start.center, current.center) > TAP_TOLERANCE_PT)
      this.kind = 'drag';

    const pinchRatio = start.spread > 0 ? current.spread / start.spread : 1;
    const scale = clampNumber(this.origin.transform.scale * pinchRatio, 1, MAX_SCALE);
    const transform = scaleAround(this.origin.transform, scale, start.center, current.center);
    this.transform = scale === 1 ? { ...transform, y: 0 } : transform;
    return this.transform;
  }

  endTouch(nowMs: number, image: Size, viewport: Size): GestureEnd {
    const { x, scale } = this.transform;
    const isDoubleTap = this.kind === 'tap' && nowMs - this.lastTapAtMs < DOUBLE_TAP_TIMEOUT_MS;
    this.lastTapAtMs = this.kind === 'tap' && !isDoubleTap ? nowMs : -Infinity;
    if (isDoubleTap) {
      const { center } = measureTouches(this.origin.touches);
      this.transform = scaleAround(
        this.transform,
        scale > 1 ? 1 : DOUBLE_TAP_SCALE,
        center,
        center,
      );
    }
    this.transform = clampTransform(this.transform, image, viewport);

    const isSwipe = this.kind === 'drag' && scale === 1 && Math.abs(x) > SWIPE_DISTANCE_PT;
    const swipeOffset = x < 0 ? 1 : -1;
    return { transform: this.transform, pageOffset: isSwipe ? swipeOffset : 0 };
  }
}
