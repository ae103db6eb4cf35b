import {
  constrainTransform,
  fitRegion,
  MAX_ZOOM_SCALE,
  panToPoint,
  scaleAboutPoint,
} from '../logic/zoomTransform';

const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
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

it('centres a point that is out of view', () => {
  expect(
    panToPoint({scale: 2, x: 0, y: 0}, {x: 75, y: 250}, VIEWPORT, CONTENT),
  ).toEqual({scale: 2, x: 0, y: -200});
});

it('does not pan to a point that is in view', () => {
  const transform = {scale: 2, x: 0, y: 0};

  expect(panToPoint(transform, {x: 75, y: 180}, VIEWPORT, CONTENT)).toEqual(
    transform,
  );
});

it('starts zoomed in on text that fills only a part of the photo', () => {
  const region = {center: {x: 75, y: 125}, width: 100, height: 50};

  expect(fitRegion(region, VIEWPORT, CONTENT)).toEqual({
    scale: 1.6,
    x: 0,
    y: 40,
  });
});

it('starts with the whole photo when text fills it', () => {
  const region = {center: {x: 75, y: 150}, ...CONTENT};

  expect(fitRegion(region, VIEWPORT, CONTENT)).toEqual(IDENTITY_TRANSFORM);
});
