import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';

import {useGoal} from './goalStore';
import {useToday, useTodayProgress} from './useToday';

/** Keeps the scheduled reminders in line with the goal, the date and the interface language. */
export function useReminderSchedule(): void {
  const {t} = useTranslation();
  const {push} = useServices();
  const reminderTime = useGoal(state => state.goal.reminderTime);
  const {isMet} = useTodayProgress();
  const today = useToday();
  const isAppActive = useIsAppActive();
  const pendingUpdate = useRef(Promise.resolve());

  useEffect(() => {
    const updateSchedule = async (): Promise<void> => {
      if (!reminderTime) {
        await push.cancelAll();
        return;
      }
      // Scheduling first cancels every reminder, and the system can end a background app midway.
      if (isAppActive) {
        await push.scheduleDaily(reminderTime, {
          title: t('progress.reminderTitle'),
          body: t('progress.reminderBody'),
          channelName: t('progress.reminder'),
        });
      }
      if (isMet) {
        await push.cancelToday();
      }
    };
    // Updates run in order, so an earlier one never restores a cancelled reminder.
    pendingUpdate.current = pendingUpdate.current
      .then(updateSchedule)
      .catch(error => console.warn('reminder scheduling failed', error));
  }, [push, t, reminderTime, isMet, today, isAppActive]);
}
