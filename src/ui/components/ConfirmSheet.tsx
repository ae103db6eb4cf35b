import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Text} from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </BottomSheet>
  );
}
