import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from '@ui/components';

/** While mounted, asks before the close button, Android's back or the iOS swipe removes the screen. */
export function LeaveConfirmation({
  onLeave,
}: {
  onLeave: () => void;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(true, ({data}) => setPendingAction(data.action));

  return pendingAction ? (
    <ConfirmSheet
      title={t('quiz.leaveTitle')}
      message={t('quiz.leaveMessage')}
      confirmLabel={t('quiz.leave')}
      cancelLabel={t('quiz.stay')}
      onConfirm={() => {
        setPendingAction(undefined);
        onLeave();
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(undefined)}
    />
  ) : null;
}
