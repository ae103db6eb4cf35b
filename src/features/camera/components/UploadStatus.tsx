import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {Card, ProgressBar, Skeleton, StatusView, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {useFileUri} from '@core/hooks';
import type {Photo} from '@core/services';

import type {PhotoTranslationState} from '../logic/usePhotoTranslation';
import {PhotoFrame, usePhotoFrameSize} from './PhotoFrame';

interface UploadStatusProps {
  photo: Photo;
  state: Exclude<PhotoTranslationState, {status: 'translated'}>;
}

function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation();
  const label = t(progress < 1 ? 'camera.uploading' : 'camera.reading');
  return (
    <>
      <Text aria-live="polite" variant="subheading">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
      <Skeleton height={20} width="85%" />
      <Skeleton height={20} width="55%" />
      <Skeleton height={20} width="70%" />
    </>
  );
}

/** The photo and its status, while it has no blocks to show. */
export function UploadStatus({photo, state}: UploadStatusProps): ReactElement {
  const {t} = useTranslation();
  const {uri} = useFileUri(photo.path);
  const frameSize = usePhotoFrameSize(photo);
  // Below the photo, a message in large text would be out of view.
  const isStatusFirst = useIsSingleColumn();
  return (
    <View style={[styles.column, isStatusFirst && styles.reversedColumn]}>
      <PhotoFrame size={frameSize} uri={uri}>
        {uri && (
          <Image
            accessibilityIgnoresInvertColors
            resizeMode="contain"
            source={{uri}}
            style={frameSize}
          />
        )}
      </PhotoFrame>
      <Card style={styles.column}>
        {state.status === 'uploading' && (
          <UploadProgress progress={state.progress} />
        )}
        {state.status === 'empty' && (
          <StatusView
            illustration="magnifying-glass-tilted-left"
            title={t('camera.noTextTitle')}
            message={t('camera.noTextHint')}
            isCompact
          />
        )}
        {state.status === 'failed' && (
          <StatusView
            illustration="satellite-antenna"
            title={t(state.messageKey)}
            message={t('camera.photoKept')}
            isCompact
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: spacing.md},
  reversedColumn: {flexDirection: 'column-reverse'},
});
