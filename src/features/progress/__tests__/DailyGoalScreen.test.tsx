import {act, screen} from '@testing-library/react-native';

import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

import {getGoalStore} from '../logic/goalStore';
import {getStudyStore} from '../logic/studyStore';

const DAY_MS = 86_400_000;

async function openDailyGoal(services = createTestServices()) {
  await renderApp(services);
  await pressControl('Me', 'tab');
  await pressControl(/Daily goal/);
  return services;
}

async function meetGoal(services) {
  act(() =>
    getStudyStore(services)
      .getState()
      .recordStudy({type: 'video', refId: 'lesson'}, 600),
  );
  await advanceTime();
}

it('schedules the reminder at the chosen time', async () => {
  const {push} = await openDailyGoal();

  await pressControl('20:00', 'radio');
  await pressControl('Increase Reminder time');

  expect(push).toMatchObject({scheduledTime: '20:15', isTodayScheduled: true});
});

it('cancels all reminders when they are turned off', async () => {
  const {push} = await openDailyGoal();
  await pressControl('20:00', 'radio');

  await pressControl('Off', 'radio');

  expect(push.scheduledTime).toBeUndefined();
});

it('skips the reminder of a day whose goal is met', async () => {
  const services = await openDailyGoal();
  await pressControl('20:00', 'radio');

  await meetGoal(services);

  expect(services.push).toMatchObject({
    scheduledTime: '20:00',
    isTodayScheduled: false,
  });
});

it('does not reschedule the reminders on entering the background', async () => {
  const {push} = await openDailyGoal();
  await pressControl('20:00', 'radio');
  const scheduleDaily = jest.spyOn(push, 'scheduleDaily');

  await changeAppState('background');

  expect(scheduleDaily).not.toHaveBeenCalled();
});

it('skips the reminder when the goal is met in the background', async () => {
  const services = await openDailyGoal();
  await pressControl('20:00', 'radio');
  await changeAppState('background');

  await meetGoal(services);

  expect(services.push.isTodayScheduled).toBe(false);
});

it('starts a new day at midnight while the app is open', async () => {
  await meetGoal(await openDailyGoal());

  await advanceTime(DAY_MS);

  expect(screen.getByText('10 min left today')).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

it('keeps the goal and shows a hint when notifications are refused', async () => {
  const services = await openDailyGoal();
  services.push.isPermitted = false;

  await pressControl('Increase Daily goal');
  await pressControl('20:00', 'radio');

  expect(getGoalStore(services).getState().goal).toEqual({dailyMinutes: 15});
  expect(screen.getByText(/allow notifications in Settings/)).toBeOnTheScreen();
});

it('shows the hint for a stored reminder whose permission was revoked', async () => {
  const services = createTestServices();
  getGoalStore(services).getState().changeGoal({reminderTime: '20:00'});
  services.push.isPermitted = false;

  await openDailyGoal(services);

  expect(screen.getByText(/allow notifications in Settings/)).toBeOnTheScreen();
});
