import {
  centerOnPoint,
  constrainTransform,
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  scaleAboutPoint,
} from '../logic/zoomTransform';

const VIEWPORT = {width: 400, height: 300};
const CONTENT = {width: 150, height: 300};

it('keeps the pinched point in position', () => {
  expect(scaleAboutPoint(IDENTITY_TRANSFORM, 2, {x: 50, y: -20})).toEqual({
    scale: 2,
    x: -50,
    y: 20,
  });
});

it.each([
  [0.1, 1],
  [100, MAX_ZOOM_SCALE],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAboutPoint(IDENTITY_TRANSFORM, factor, {x: 0, y: 0}).scale).toBe(
    expectedScale,
  );
});

it('pans only as far as the content overflows', () => {
  expect(
    constrainTransform({scale: 2, x: 999, y: 999}, VIEWPORT, CONTENT),
  ).toEqual({scale: 2, x: 0, y: 150});
});

it('moves a point of the content to the centre', () => {
  expect(
    centerOnPoint({scale: 2, x: 0, y: 0}, {x: 75, y: 250}, CONTENT),
  ).toEqual({scale: 2, x: 0, y: -200});
});
