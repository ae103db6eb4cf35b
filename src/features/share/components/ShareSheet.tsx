import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Clip, loadClip} from '@features/audio';
import {BottomSheet, CardList, MenuRow, Notice} from '@ui/components';
import {useServices} from '@core/services';
import type {Language} from '@core/text';

import {shareClip} from '../logic/shareClip';

interface ShareSheetProps {
  language: Language;
  text: string;
  onClose: () => void;
}

export function ShareSheet({
  language,
  text,
  onClose,
}: ShareSheetProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const [clip, setClip] = useState<Clip>();
  const [isAudioUnavailable, setIsAudioUnavailable] = useState(false);
  const [hasShareFailed, setHasShareFailed] = useState(false);

  useEffect(() => {
    loadClip(services, {language, text}).then(setClip, () =>
      setIsAudioUnavailable(true),
    );
  }, [services, language, text]);

  // This sheet stays open meanwhile: iOS dismisses the system sheet together with its presenter.
  const closeSheetAfter = (sharing: Promise<void>): void => {
    sharing.then(onClose, () => setHasShareFailed(true));
  };

  return (
    <BottomSheet title={t('share.title')} onClose={onClose}>
      <CardList>
        <MenuRow
          icon="notes"
          label={t('share.text')}
          onPress={() => closeSheetAfter(services.share.shareText(text))}
        />
        {!isAudioUnavailable && (
          <MenuRow
            icon="volume-up"
            label={t('share.audio')}
            detail={
              clip &&
              t(
                clip.isRecorded
                  ? 'audio.voice_recorded'
                  : 'audio.voice_synthetic',
              )
            }
            isLoading={!clip}
            onPress={() => clip && closeSheetAfter(shareClip(services, clip))}
          />
        )}
      </CardList>
      {isAudioUnavailable && (
        <Notice icon="volume-off" message={t('share.audioUnavailable')} />
      )}
      {hasShareFailed && (
        <Notice icon="error" tone="danger" message={t('share.failed')} />
      )}
    </BottomSheet>
  );
}
