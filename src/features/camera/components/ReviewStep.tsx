import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button, RoundButton, Screen, TopBar} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Photo} from '@core/services';
import type {Direction} from '@core/text';

import type {PhotoControl} from '../logic/usePhoto';
import {usePhotoTranslation} from '../logic/usePhotoTranslation';
import {PhotoResult} from './PhotoResult';
import {SaveButton} from './SaveButton';
import {UploadStatus} from './UploadStatus';

interface ActionRowProps {
  onRetake: () => void;
  /** The primary action. */
  children: ReactNode;
}

function ActionRow({onRetake, children}: ActionRowProps): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const retakeProps = {label: t('camera.retake'), onPress: onRetake};
  return (
    <View style={styles.actions}>
      {isSingleColumn ? (
        <RoundButton {...retakeProps} icon="photo-camera" variant="raised" />
      ) : (
        <Button
          {...retakeProps}
          variant="secondary"
          style={styles.secondaryAction}
        />
      )}
      <View style={styles.primaryAction}>{children}</View>
    </View>
  );
}

interface ReviewStepProps {
  photo: Photo;
  photoControl: PhotoControl;
  direction: Direction;
  directionCard: ReactNode;
}

/** Translates `photo` and shows the progress, the failure or the result. */
export function ReviewStep({
  photo,
  photoControl,
  direction,
  directionCard,
}: ReviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {state, retryUpload} = usePhotoTranslation(photo, direction);
  const {isLoading, pickPhoto, discardPhoto} = photoControl;

  const renderActions = (): ReactElement => {
    switch (state.status) {
      case 'uploading':
        return (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={discardPhoto}
          />
        );
      case 'empty':
        return (
          <Button
            icon="photo-camera"
            label={t('camera.retake')}
            onPress={discardPhoto}
          />
        );
      case 'failed':
        return (
          <ActionRow onRetake={discardPhoto}>
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={retryUpload}
            />
          </ActionRow>
        );
      case 'translated':
        return (
          <ActionRow onRetake={discardPhoto}>
            <SaveButton
              translatedPhoto={{photo, direction, blocks: state.blocks}}
            />
          </ActionRow>
        );
    }
  };

  return (
    <Screen
      isScrollable={state.status !== 'translated'}
      header={
        <TopBar title={t('translate.camera')}>
          <RoundButton
            disabled={isLoading}
            icon="photo-library"
            label={t('camera.pickPhoto')}
            variant="raised"
            onPress={pickPhoto}
          />
        </TopBar>
      }
      footer={renderActions()}
    >
      {state.status === 'translated' ? (
        <PhotoResult photo={photo} blocks={state.blocks}>
          {state.blocks.some(block => block.sourceLanguage === 'en') &&
            directionCard}
        </PhotoResult>
      ) : (
        <UploadStatus photo={photo} state={state} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  secondaryAction: {flex: 2},
  primaryAction: {flex: 3},
});
