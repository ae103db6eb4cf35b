import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@core/services';

import {RoundButton, type RoundButtonVariant} from './RoundButton';
import {useShowToast} from './Toast';

interface CopyButtonProps {
  text: string;
  variant?: RoundButtonVariant;
  onPress?: () => void;
}

export function CopyButton({
  text,
  variant,
  onPress,
}: CopyButtonProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const showToast = useShowToast();
  const copyText = (): void => {
    onPress?.();
    clipboard.copyText(text);
    showToast(t('common.copied'));
  };
  return (
    <RoundButton
      icon="content-copy"
      label={t('common.copy')}
      variant={variant}
      onPress={copyText}
    />
  );
}
