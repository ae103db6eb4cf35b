import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {UnitLoader} from '@features/courses';
import {Screen, StatusView, Tag, TopBar} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  depth,
  useIsSingleColumn,
} from '@ui/theme';
import {getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {Transcript} from '../components/Transcript';
import {VideoControls} from '../components/VideoControls';
import {findCaptionIndex} from '../logic/captions';
import {useVideoPlayer} from '../logic/useVideoPlayer';
import type {Lesson} from '../logic/useVideoSource';

function LessonPlayer(lesson: Lesson): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const language = useUiLanguage();
  const isSingleColumn = useIsSingleColumn();
  const {VideoView} = useServices();
  const player = useVideoPlayer(lesson);
  const {course, unit, video} = lesson;
  const header = (
    <TopBar title={getTitles(unit)[language]}>
      {!isSingleColumn && !player.hasFailed && (
        <Tag
          label={t(`audio.voice_${video.voice}`)}
          tone="neutral"
          style={styles.voiceTag}
        />
      )}
    </TopBar>
  );

  if (player.hasFailed) {
    const isLocal = course.packageDirectory !== undefined;
    return (
      <Screen header={header}>
        <StatusView
          illustration={isLocal ? 'clapper-board' : 'satellite-antenna'}
          title={t('video.failedTitle')}
          message={t(isLocal ? 'video.failedLocalHint' : 'video.failedHint')}
          action={{
            icon: 'refresh',
            label: t('common.retry'),
            onPress: player.retryPlayback,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.picture}>
        {player.viewProps && <VideoView {...player.viewProps} />}
      </View>
      <View style={styles.controls}>
        <VideoControls player={player} video={video} />
      </View>
      <Transcript
        video={video}
        activeIndex={findCaptionIndex(video.captions, player.positionSec)}
        onSeek={player.seekTo}
      />
    </Screen>
  );
}

export function VideoScreen({route}: RootScreenProps<'Video'>): ReactElement {
  const {t} = useTranslation();
  const {videoId, ...unitParams} = route.params;
  return (
    <UnitLoader
      {...unitParams}
      title={t('common.tabLearn')}
      renderScreen={loadedUnit => {
        const video = loadedUnit.course.manifest.videos.find(
          ({id}) => id === videoId,
        );
        return video && <LessonPlayer {...loadedUnit} video={video} />;
      }}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  voiceTag: {alignSelf: 'center'},
  picture: {
    aspectRatio: 16 / 9,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 -${BORDER_WIDTH}px 0 ${colors.border}`,
  },
  controls: {
    backgroundColor: colors.surface,
    borderBottomWidth: depth.card,
    borderColor: colors.border,
    borderTopWidth: BORDER_WIDTH,
  },
}));
