import type {PushGateway} from '@core/services';

/** Records scheduled reminders, and refuses permission when `isPermitted` is false. */
export class FakePushGateway implements PushGateway {
  isPermitted = true;
  scheduledTime: string | undefined;
  isTodayScheduled = false;

  async register() {
    if (!this.isPermitted) {
      throw new Error('notification permission was refused');
    }
    return 'fake-token';
  }

  async scheduleDaily(time: string) {
    this.scheduledTime = time;
    this.isTodayScheduled = true;
  }

  async cancelToday() {
    this.isTodayScheduled = false;
  }

  async cancelAll() {
    this.scheduledTime = undefined;
    this.isTodayScheduled = false;
  }
}
