import {createTestServices} from '@test/createTestServices';

import {getGoalStore} from '../logic/goalStore';
import {calculateStreak} from '../logic/studyDays';
import {getStudyStore} from '../logic/studyStore';

const VIDEO = {type: 'video', refId: 'lesson'};

function createStudyDriver() {
  jest.useFakeTimers();
  const services = createTestServices();
  const {getState} = getStudyStore(services);
  return {
    getState,
    changeGoal: getGoalStore(services).getState().changeGoal,
    getStreak: today =>
      calculateStreak(Object.values(getState().daysByDate), today),
    studyUntil(localTime, minutes) {
      jest.setSystemTime(new Date(localTime));
      getState().recordStudy(VIDEO, minutes * 60);
    },
  };
}

it('splits study at local midnight', () => {
  const {getState, studyUntil} = createStudyDriver();

  studyUntil('2027-01-02T00:04', 10);

  expect(getState().daysByDate).toMatchObject({
    '2027-01-01': {seconds: 360},
    '2027-01-02': {seconds: 240},
  });
});

it('joins consecutive study of one subject into one event', () => {
  const {getState, studyUntil} = createStudyDriver();

  studyUntil('2027-01-01T10:01', 1);
  studyUntil('2027-01-01T10:03', 2);

  expect(getState().listEventIds().map(getState().readEvent)).toMatchObject([
    {minutes: 3},
  ]);
});

it('counts no streak for a day below the goal', () => {
  const {getStreak, studyUntil} = createStudyDriver();

  studyUntil('2027-01-01T10:00', 9.9);

  expect(getStreak('2027-01-01').current).toBe(0);
});

it('keeps the streak of yesterday until today ends', () => {
  const {getStreak, studyUntil} = createStudyDriver();

  studyUntil('2026-12-31T10:00', 10);
  studyUntil('2027-01-01T10:00', 10);

  expect(getStreak('2027-01-02').current).toBe(2);
});

it('ends the streak after a missed day and keeps the best one', () => {
  const {getStreak, studyUntil} = createStudyDriver();

  studyUntil('2027-01-01T10:00', 10);

  expect(getStreak('2027-01-03')).toEqual({current: 0, best: 1});
});

it('applies a new goal to today and not to past days', () => {
  const {changeGoal, getState, studyUntil} = createStudyDriver();
  studyUntil('2027-01-01T10:00', 10);
  studyUntil('2027-01-02T10:00', 10);

  changeGoal({dailyMinutes: 30});

  expect(getState().daysByDate).toMatchObject({
    '2027-01-01': {goalMinutes: 10},
    '2027-01-02': {goalMinutes: 30},
  });
});

it('keeps the streak when the events are deleted', () => {
  const {getState, getStreak, studyUntil} = createStudyDriver();
  studyUntil('2027-01-01T10:00', 10);

  getState().deleteEvents(getState().listEventIds());

  expect(getStreak('2027-01-01').current).toBe(1);
});

it('writes two keys per save, however many events exist', () => {
  const services = createTestServices();
  const {recordStudy} = getStudyStore(services).getState();
  for (let index = 0; index < 50; index += 1) {
    recordStudy(
      {type: 'level', refId: `level-${index}`},
      60,
      Date.parse('2027-01-01T10:00'),
    );
  }
  const setSpy = jest.spyOn(services.storage, 'set');

  recordStudy(VIDEO, 60, Date.parse('2027-01-01T11:00'));

  expect(setSpy).toHaveBeenCalledTimes(2);
});
