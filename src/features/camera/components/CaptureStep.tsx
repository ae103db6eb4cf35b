import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PermissionExplanation, usePermission} from '@features/permissions';
import {Button, Screen, StatusView, TopBar} from '@ui/components';

import type {PhotoControl} from '../logic/usePhoto';
import {LiveCamera} from './LiveCamera';

interface CaptureStepProps {
  photoControl: PhotoControl;
  directionCard: ReactNode;
}

/** Obtains a photo. The picker needs no permission, so it remains when the camera cannot be used. */
export function CaptureStep({
  photoControl,
  directionCard,
}: CaptureStepProps): ReactElement {
  const {t} = useTranslation();
  const {status, requestPermission} = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const header = <TopBar title={t('translate.camera')} />;

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission();
    }
  }, [status, requestPermission]);

  if (status !== 'denied' && !hasCameraFailed) {
    return (
      <Screen header={header}>
        {directionCard}
        <LiveCamera
          photoControl={photoControl}
          isPermitted={status === 'granted'}
          onError={() => setHasCameraFailed(true)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          disabled={photoControl.isLoading}
          icon="photo-library"
          label={t('camera.pickPhoto')}
          variant="secondary"
          onPress={photoControl.pickPhoto}
        />
      }
    >
      {status === 'denied' ? (
        <PermissionExplanation name="camera" />
      ) : (
        <StatusView
          illustration="camera-with-flash"
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableHint')}
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: () => setHasCameraFailed(false),
          }}
        />
      )}
    </Screen>
  );
}
