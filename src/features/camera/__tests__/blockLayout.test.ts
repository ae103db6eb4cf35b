import {calculateBadgeCenter, calculateBlockFrame} from '../logic/blockLayout';

function createBlock(...points) {
  return {corners: points.map(([x, y]) => ({x, y}))};
}

it('scales the frame with the photo', () => {
  const block = createBlock([100, 20], [300, 20], [300, 60], [100, 60]);

  expect(calculateBlockFrame(block, 0.5)).toEqual({
    center: {x: 100, y: 20},
    width: 100,
    height: 20,
    angle: 0,
  });
});

it('follows the tilt of the text', () => {
  const block = createBlock([10, 0], [90, 60], [84, 68], [4, 8]);

  expect(calculateBlockFrame(block, 1)).toMatchObject({
    width: 100,
    height: 10,
    angle: Math.atan2(60, 80),
  });
});

it('runs downwards along vertical text', () => {
  const block = createBlock([0, 0], [20, 0], [20, 200], [0, 200]);

  expect(calculateBlockFrame(block, 1)).toMatchObject({
    width: 200,
    height: 20,
    angle: Math.PI / 2,
  });
});

describe('badge', () => {
  const CANVAS = {width: 400, height: 300};
  const FRAME = {center: {x: 200, y: 50}, width: 200, height: 20, angle: 0};

  it('does not cover the first character', () => {
    expect(calculateBadgeCenter(FRAME, 20, CANVAS).x).toBeLessThanOrEqual(90);
  });

  it('stays on the photo when the text starts at its edge', () => {
    expect(calculateBadgeCenter({...FRAME, width: 400}, 20, CANVAS).x).toBe(10);
  });
});
