import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card, CoursePicture, Notice, ProgressBar, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {type Course, getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';

import {
  calculateRequiredBytes,
  type Download,
  formatMegabytes,
  isPending,
} from '../logic/download';
import {useDownload} from '../logic/downloadsStore';
import {DeleteButton, TransferButton} from './DownloadAction';

function formatSize({state, progress, bytes}: Download): string {
  return state === 'downloading' || state === 'failed'
    ? `${formatMegabytes(progress * bytes)} / ${formatMegabytes(bytes)}`
    : formatMegabytes(bytes);
}

function describeFailure(t: TFunction, download: Download): string {
  const {failure = 'interrupted', installedPackage} = download;
  const size = formatMegabytes(calculateRequiredBytes(download));
  const reason = t(`downloads.failure_${failure}`, {size});
  return installedPackage
    ? `${reason} ${t('downloads.oldVersionWorks')}`
    : reason;
}

interface DownloadCardProps {
  course: Course;
  /** Set in the downloads manager, where the card names its course and can delete it. */
  isManaged?: boolean;
}

export function DownloadCard({
  course,
  isManaged = false,
}: DownloadCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const isSingleColumn = useIsSingleColumn();
  const download = useDownload(course);
  const stateText = t(`downloads.state_${download.state}`);
  const isDeletable = isManaged && !isPending(download);
  const transferButton = <TransferButton download={download} />;
  const rowButton = isDeletable ? (
    <DeleteButton download={download} />
  ) : (
    transferButton
  );

  return (
    <Card style={styles.card} testID="download-card">
      <View style={styles.row}>
        <CoursePicture course={course} size={56} />
        <View style={styles.texts}>
          {isManaged && (
            <Text variant="subheading">{getTitles(course)[language]}</Text>
          )}
          <Text
            aria-live="polite"
            variant={isManaged ? 'caption' : 'body'}
            isBold={!isManaged}
          >
            {stateText}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatSize(download)}
          </Text>
          {isPending(download) && (
            <ProgressBar
              progress={download.progress}
              label={stateText}
              style={styles.progress}
            />
          )}
        </View>
        {!isSingleColumn && rowButton}
      </View>
      {download.state === 'failed' && (
        <Notice
          icon="error"
          tone="danger"
          message={describeFailure(t, download)}
        />
      )}
      {isDeletable && transferButton}
      {isSingleColumn && rowButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  row: {alignItems: 'center', flexDirection: 'row', gap: 10},
  texts: {flex: 1},
  progress: {marginTop: 6},
});
