import moment from 'moment';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceChips, Notice, Text, TitledCard} from '@ui/components';
import {useServices} from '@core/services';

import {useGoal} from '../logic/goalStore';
import {Stepper} from './Stepper';

const TIME_FORMAT = 'HH:mm';
const STEP_MINUTES = 15;
const PRESET_TIMES = ['07:00', '12:00', '18:00', '20:00', '22:00'];
const NO_REMINDER = 'off';

export function ReminderSetting(): ReactElement {
  const {t} = useTranslation();
  const {permissions, push} = useServices();
  const {goal, changeGoal} = useGoal(state => state);
  const [isRefused, setIsRefused] = useState(false);
  const {reminderTime} = goal;
  const hasReminder = reminderTime !== undefined;

  // The permission can be revoked later, and a restored backup holds the reminder without it.
  useEffect(() => {
    if (hasReminder) {
      push.register().catch(() => setIsRefused(true));
    }
  }, [push, hasReminder]);

  const selectTime = (time: string): void => {
    setIsRefused(false);
    if (time === NO_REMINDER) {
      changeGoal({reminderTime: undefined});
      return;
    }
    push.register().then(
      pushToken => changeGoal({reminderTime: time, pushToken}),
      () => setIsRefused(true),
    );
  };
  const stepTime = (sign: number): void => {
    const time = moment
      .utc(reminderTime, TIME_FORMAT)
      .add(sign * STEP_MINUTES, 'minutes');
    changeGoal({reminderTime: time.format(TIME_FORMAT)});
  };

  return (
    <TitledCard icon="notifications" title={t('progress.reminder')}>
      <Text variant="caption" color="textMuted">
        {t('progress.reminderHint')}
      </Text>
      {reminderTime && (
        <Stepper
          name={t('progress.reminderTime')}
          valueText={reminderTime}
          onStep={stepTime}
        />
      )}
      <ChoiceChips
        choices={[
          {value: NO_REMINDER, label: t('progress.reminderOff')},
          ...PRESET_TIMES.map(time => ({value: time, label: time})),
        ]}
        selectedValue={reminderTime ?? NO_REMINDER}
        onSelect={selectTime}
      />
      {isRefused && (
        <Notice
          message={t('progress.reminderRefused')}
          action={{
            label: t('permissions.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
    </TitledCard>
  );
}
