import { clampOffset, scaleAroundPoint } from '../../src/domain/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 200, y: 400 };
const FITTED = { scale: 1, x: 0, y: 0 };

it('keeps the content under the focal point stationary', () => {
  expect(scaleAroundPoint(FITTED, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.5, 1],
  [9, 5],
])('clamps the scale %d to %d', (requestedScale, expectedScale) => {
  expect(scaleAroundPoint(FITTED, requestedScale, CENTRE, VIEWPORT).scale).toBe(expectedScale);
});

it.each([
  ['wide', 2, { x: 200, y: 0 }],
  ['tall', 0.25, { x: 0, y: 400 }],
])('clamps the offset of %s content to its overflow', (_name, aspectRatio, expectedOffset) => {
  expect(clampOffset({ scale: 2, x: 999, y: 999 }, aspectRatio, VIEWPORT)).toMatchObject(
    expectedOffset,
  );
});
