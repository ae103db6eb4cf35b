import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CircularProgress, Icon, type IconName} from '@ui/components';
import type {ColorName} from '@ui/theme';
import type {Course} from '@core/api';

import {useDownload} from '../logic/downloadsStore';

const STATE_ICONS = {
  none: {name: 'download', color: 'primary'},
  queued: {name: 'schedule', color: 'textMuted'},
  ready: {name: 'check-circle', color: 'success'},
  failed: {name: 'error', color: 'danger'},
  stale: {name: 'update', color: 'primary'},
} satisfies Record<string, {name: IconName; color: ColorName}>;

/** A course's download state as one icon. */
export function DownloadBadge({course}: {course: Course}): ReactElement {
  const {t} = useTranslation();
  const {state, progress} = useDownload(course);
  const label = t(
    state === 'none' ? 'downloads.notDownloaded' : `downloads.state_${state}`,
  );
  return state === 'downloading' ? (
    <CircularProgress progress={progress} label={label} size={24} />
  ) : (
    <View accessible accessibilityLabel={label} accessibilityRole="image">
      <Icon {...STATE_ICONS[state]} />
    </View>
  );
}
