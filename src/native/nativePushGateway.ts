import moment, {type Moment} from 'moment';
import notifications, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import type {PushGateway, ReminderMessage} from '@core/services';

/** A repeating trigger cannot skip a date, so each date has its own. iOS keeps at most 64. */
export const SCHEDULED_DAY_COUNT = 14;

const CHANNEL_ID = 'study-reminders';
/** No push service is involved, so nothing has to tell devices apart. */
const LOCAL_TOKEN = 'local';

function getNotificationId(date: Moment): string {
  return `study-reminder-${date.year()}-${date.dayOfYear()}`;
}

async function scheduleReminder(
  date: Moment,
  {title, body}: ReminderMessage,
): Promise<void> {
  await notifications.createTriggerNotification(
    {
      id: getNotificationId(date),
      title,
      body,
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification'},
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.valueOf(),
      // Inexact, so it needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

export function createNativePushGateway(): PushGateway {
  // The library warns without a handler. A press only opens the app, which needs no code.
  notifications.onBackgroundEvent(async () => {});

  return {
    async register() {
      const {authorizationStatus} = await notifications.requestPermission();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        throw new Error('the notification permission was not granted');
      }
      return LOCAL_TOKEN;
    },

    async scheduleDaily(time, message) {
      await notifications.cancelTriggerNotifications();
      await notifications.createChannel({
        id: CHANNEL_ID,
        name: message.channelName,
      });
      const timeToday = moment(time, 'HH:mm');
      for (let dayOffset = 0; dayOffset < SCHEDULED_DAY_COUNT; dayOffset++) {
        const date = timeToday.clone().add(dayOffset, 'days');
        // The library rejects a timestamp that is not in the future.
        if (date.isAfter()) {
          await scheduleReminder(date, message);
        }
      }
    },

    // Also removes today's reminder if it is already displayed.
    cancelToday: () =>
      notifications.cancelNotification(getNotificationId(moment())),
    cancelAll: () => notifications.cancelTriggerNotifications(),
  };
}
