import fc from 'fast-check';

import {calculateWatchedSeconds} from '../logic/watchedSeconds';

function measureInterval({advanceSec, elapsedSec, rate = 1, isPlaying = true}) {
  return calculateWatchedSeconds(
    {positionSec: 60, timeMs: 0, rate, isPlaying},
    {positionSec: 60 + advanceSec, timeMs: elapsedSec * 1000, rate, isPlaying},
  );
}

it.each([
  ['normal playback', {advanceSec: 0.25, elapsedSec: 0.25}, 0.25],
  [
    'an event that follows a late one',
    {advanceSec: 0.25, elapsedSec: 0.1},
    0.25,
  ],
  ['background playback without events', {advanceSec: 90, elapsedSec: 90}, 90],
  ['playback that stalled midway', {advanceSec: 30, elapsedSec: 600}, 30],
  ['fast playback', {advanceSec: 15, elapsedSec: 10, rate: 1.5}, 10],
  ['slow playback', {advanceSec: 5, elapsedSec: 10, rate: 0.5}, 10],
  ['a forward seek', {advanceSec: 90, elapsedSec: 0}, 0],
  [
    'a forward seek after 20 s of playback',
    {advanceSec: 90, elapsedSec: 20},
    20,
  ],
  ['a backward seek', {advanceSec: -30, elapsedSec: 0.25}, 0],
  [
    'a seek during a pause',
    {advanceSec: 30, elapsedSec: 600, isPlaying: false},
    0,
  ],
  ['a clock that was set back', {advanceSec: 1, elapsedSec: -3600}, 0],
])('counts %s', (_, interval, expectedSec) => {
  expect(measureInterval(interval)).toBe(expectedSec);
});

it('loses no time to uneven event delays', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(400), {minLength: 2}), delaysMs => {
      const samples = delaysMs.map((delayMs, index) => ({
        positionSec: index,
        timeMs: index * 1000 + delayMs,
        rate: 1,
        isPlaying: true,
      }));

      const totalSec = samples
        .slice(1)
        .reduce(
          (sum, sample, index) =>
            sum + calculateWatchedSeconds(samples[index], sample),
          0,
        );

      expect(totalSec).toBe(samples.length - 1);
    }),
    {seed: 1},
  );
});
