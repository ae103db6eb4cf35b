import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Utterance} from '@features/audio';
import {RoundButton, type RoundButtonVariant} from '@ui/components';

import {ShareSheet} from './ShareSheet';

interface ShareButtonProps {
  utterance: Utterance;
  variant?: RoundButtonVariant;
  onPress?: () => void;
}

export function ShareButton({
  utterance,
  variant,
  onPress,
}: ShareButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => {
    onPress?.();
    setIsSheetOpen(true);
  };
  return (
    <>
      <RoundButton
        icon="share"
        label={t('share.title')}
        variant={variant}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ShareSheet
          language={utterance.language}
          text={utterance.text}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
