import {appendLevel} from '../logic/microphoneStore';

it.each([
  [-Infinity, 0],
  [-160, 0],
  [-32.5, 0.5],
  [0, 1],
])(
  'appends %d dBFS as level %d and drops the oldest',
  (decibels, expectedLevel) => {
    expect(appendLevel([0.1, 0.2], decibels)).toEqual([0.2, expectedLevel]);
  },
);
