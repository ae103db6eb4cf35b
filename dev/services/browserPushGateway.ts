import type {PushGateway} from '@core/services';

/** A page cannot schedule notifications, so each call is logged to the console. */
export function createBrowserPushGateway(isPermitted: boolean): PushGateway {
  return {
    async register() {
      if (!isPermitted) {
        throw new Error('notification permission was refused');
      }
      return 'preview';
    },
    scheduleDaily: async (time, {title}) =>
      console.info(`Reminder "${title}" scheduled daily at ${time}`),
    cancelToday: async () => console.info('Reminder of today cancelled'),
    cancelAll: async () => console.info('All reminders cancelled'),
  };
}
