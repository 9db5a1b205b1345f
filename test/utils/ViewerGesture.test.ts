import { type Point, ViewerGesture } from '@/utils/ViewerGesture';

const IMAGE = { width: 2_000, height: 1_000 };
const VIEWPORT = { width: 400, height: 800 };

let gesture: ViewerGesture;

beforeEach(() => {
  gesture = new ViewerGesture();
});

/** Each position lists the x coordinates of the fingers, on the horizontal center line. */
function performGesture(nowMs: number, ...positions: number[][]) {
  const [firstTouches, ...laterTouches] = positions.map((position) =>
    position.map((x): Point => ({ x, y: 0 })),
  );
  gesture.beginTouch(firstTouches);
  for (const touches of laterTouches) gesture.moveTouch(touches);
  return gesture.endTouch(nowMs, IMAGE, VIEWPORT);
}

test('a pinch scales by the change in finger distance', () => {
  expect(performGesture(0, [-20], [-20, 20], [-60, 60]).transform.scale).toBe(3);
});

test('a double tap zooms in around the tapped point', () => {
  performGesture(0, [100]);

  expect(performGesture(200, [100]).transform).toMatchObject({ scale: 2.5, x: -150 });
});

test('a double tap on a zoomed image zooms out', () => {
  performGesture(0, [-20, 20], [-60, 60]);
  performGesture(1_000, [100]);

  expect(performGesture(1_200, [100]).transform.scale).toBe(1);
});

test('a drag turns the page while the image is not zoomed', () => {
  expect(performGesture(0, [100], [-50]).pageOffset).toBe(1);
});

test('a drag pans a zoomed image up to its edge', () => {
  performGesture(0, [-20, 20], [-40, 40]);

  expect(performGesture(1_000, [190], [-190])).toMatchObject({
    pageOffset: 0,
    transform: { x: -200 },
  });
});
