import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';

import {Card, ProgressBar, Skeleton, StatusView, Text} from '@ui/components';
import {radius, spacing, useIsSingleColumn, useTheme} from '@ui/theme';
import {useFileUri} from '@core/hooks';
import type {Photo} from '@core/services';

import type {PhotoTranslationState} from '../logic/usePhotoTranslation';
import {PhotoFrame, usePhotoFrameSize} from './PhotoFrame';

const SKELETON_WIDTHS = ['85%', '60%', '75%'] as const;

interface UploadStatusProps {
  photo: Photo;
  state: Exclude<PhotoTranslationState, {status: 'translated'}>;
}

function UploadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t(progress < 1 ? 'camera.uploading' : 'camera.reading');
  return (
    <>
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <Text aria-live="polite" variant="subheading" style={styles.lines}>
          {label}
        </Text>
      </View>
      <ProgressBar label={label} progress={progress} />
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton height={26} width={26} borderRadius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton height={18} width={width} />
            <Skeleton height={12} width="40%" />
          </View>
        </View>
      ))}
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
  row: {alignItems: 'center', flexDirection: 'row', gap: 10},
  lines: {flex: 1, gap: 6},
  reversedColumn: {flexDirection: 'column-reverse'},
});
