import notifications, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  type TimestampTrigger,
} from 'react-native-notify-kit';

import {
  createNativePushGateway,
  SCHEDULED_DAY_COUNT,
} from '../nativePushGateway';

const mockTriggers = new Map<string, TimestampTrigger>();
jest.mock('react-native-notify-kit', () => {
  const library = require('react-native-notify-kit/jest-mock');
  Object.assign(library.default, {
    createTriggerNotification: (
      {id}: {id: string},
      trigger: TimestampTrigger,
    ) => mockTriggers.set(id, trigger),
    cancelNotification: (id: string) => mockTriggers.delete(id),
    cancelTriggerNotifications: () => mockTriggers.clear(),
  });
  return library;
});

const MESSAGE = {title: 'Title', body: 'Body', channelName: 'Reminders'};
const gateway = createNativePushGateway();

function listScheduledDates() {
  return [...mockTriggers.values()].map(({timestamp}) => new Date(timestamp));
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  jest
    .mocked(notifications.requestPermission)
    .mockResolvedValue({authorizationStatus} as NotificationSettings);
}

beforeEach(() => {
  mockTriggers.clear();
  jest.useFakeTimers({now: new Date('2026-12-31T12:00')});
});

it('returns a token when permission is granted', async () => {
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  expect(await gateway.register()).toBe('local');
});

it('rejects registration when permission is denied', async () => {
  setAuthorizationStatus(AuthorizationStatus.DENIED);
  await expect(gateway.register()).rejects.toThrow('not granted');
});

it('schedules one reminder per date at the local time', async () => {
  await gateway.scheduleDaily('19:30', MESSAGE);
  expect(listScheduledDates()).toHaveLength(SCHEDULED_DAY_COUNT);
  expect(listScheduledDates().slice(0, 2)).toEqual([
    new Date('2026-12-31T19:30'),
    new Date('2027-01-01T19:30'),
  ]);
});

it('starts tomorrow when the time has passed', async () => {
  await gateway.scheduleDaily('12:00', MESSAGE);
  expect(listScheduledDates()[0]).toEqual(new Date('2027-01-01T12:00'));
});

it('replaces the reminders of an earlier schedule', async () => {
  await gateway.scheduleDaily('19:30', MESSAGE);
  await gateway.scheduleDaily('08:00', MESSAGE);
  const hours = listScheduledDates().map(date => date.getHours());
  expect(new Set(hours)).toEqual(new Set([8]));
});

it('uses inexact alarms', async () => {
  await gateway.scheduleDaily('19:30', MESSAGE);
  const [trigger] = mockTriggers.values();
  expect(trigger?.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

it("keeps later reminders when today's is cancelled", async () => {
  await gateway.scheduleDaily('19:30', MESSAGE);
  const expectedDates = listScheduledDates().slice(1);
  await gateway.cancelToday();
  expect(listScheduledDates()).toEqual(expectedDates);
});

it('cancels all reminders', async () => {
  await gateway.scheduleDaily('19:30', MESSAGE);
  await gateway.cancelAll();
  expect(listScheduledDates()).toEqual([]);
});
