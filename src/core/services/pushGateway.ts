export interface ReminderMessage {
  title: string;
  body: string;
  /** The name under which the system settings list these notifications. */
  channelName: string;
}

/** Study reminders, as local notifications. */
export interface PushGateway {
  /** Asks for permission and returns a token for this device. Rejects when the user refuses. */
  register(): Promise<string>;
  /** Replaces all reminders with one per coming date at `time`, which is local and "HH:mm". */
  scheduleDaily(time: string, message: ReminderMessage): Promise<void>;
  cancelToday(): Promise<void>;
  cancelAll(): Promise<void>;
}
