import {renderHook} from '@testing-library/react-native';

import {useDemonstration} from '../logic/useDemonstration';

function renderDemonstration(elapsedMs: number) {
  jest.useFakeTimers();
  const {result} = renderHook(() => useDemonstration('ກ'));
  jest.advanceTimersByTime(elapsedMs);
  return result.current;
}

it('plays when the letter appears', () => {
  expect(renderDemonstration(1400).progress.get()).toBeCloseTo(0.5, 1);
});

it('returns to the start after playing', () => {
  expect(renderDemonstration(4000).progress.get()).toBe(0);
});

it('restarts from the beginning on request', () => {
  const {progress, playDemonstration} = renderDemonstration(2000);
  playDemonstration();
  jest.advanceTimersByTime(1400);

  expect(progress.get()).toBeCloseTo(0.5, 1);
});

it('does not resume after being stopped', () => {
  const {progress, stopDemonstration} = renderDemonstration(1000);
  stopDemonstration();
  jest.advanceTimersByTime(500);

  expect(progress.get()).toBe(0);
});
