import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {
  BottomSheet,
  Card,
  HeroCard,
  Illustration,
  isIllustrationName,
  Text,
  TileGrid,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {getTitles, type Unit, type Video} from '@core/api';
import {formatDuration, useUiLanguage} from '@core/i18n';

import {useVideoProgress} from '../logic/videoProgressStore';
import {ActivityTile} from './ActivityTile';
import {LevelPath} from './LevelPath';

/** A video counts as watched from this share of its duration. */
const WATCHED_RATIO = 0.9;

function VideoTile({
  video,
  onPress,
}: {
  video: Video;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isWatched = useVideoProgress(
    state =>
      (state.progressByVideoId[video.id]?.watchedSec ?? 0) >=
      video.durationSec * WATCHED_RATIO,
  );
  const duration = formatDuration(video.durationSec);
  return (
    <ActivityTile
      icon={isWatched ? 'check' : 'play-arrow'}
      title={t(`courses.video_${video.kind}`)}
      caption={isWatched ? t('courses.watched') : duration}
      isAccented={!isWatched}
      onPress={onPress}
    />
  );
}

interface UnitSectionProps extends Pick<ViewProps, 'onLayout'> {
  unit: Unit;
  videos: Video[];
}

export function UnitSection({
  unit,
  videos,
  onLayout,
}: UnitSectionProps): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const unitParams = {courseId: unit.courseId, unitId: unit.id};
  const notes = {zh: unit.noteZh, en: unit.noteEn, lo: unit.noteLo};

  return (
    <View onLayout={onLayout} style={styles.section}>
      <HeroCard style={styles.banner}>
        <View style={styles.bannerTexts}>
          <Text variant="caption" color="onHero">
            {t('courses.unit', {number: unit.order})}
          </Text>
          <Text accessibilityRole="header" variant="heading" color="onHero">
            {getTitles(unit)[language]}
          </Text>
        </View>
        {!isSingleColumn && isIllustrationName(unit.illustration) && (
          <Illustration name={unit.illustration} size={52} />
        )}
      </HeroCard>
      <TileGrid>
        {videos.map(video => (
          <VideoTile
            key={video.id}
            video={video}
            onPress={() =>
              navigation.navigate('Video', {...unitParams, videoId: video.id})
            }
          />
        ))}
        <ActivityTile
          icon="style"
          title={t('courses.wordList')}
          caption={t('courses.wordCount', {count: unit.wordIds.length})}
          onPress={() => navigation.navigate('WordList', unitParams)}
        />
        <ActivityTile
          icon="forum"
          title={t('courses.dialogue')}
          caption={t('courses.lineCount', {count: unit.dialogue.length})}
          onPress={() => navigation.navigate('Dialogue', unitParams)}
        />
        <ActivityTile
          icon="lightbulb"
          title={t('courses.note')}
          caption={t('courses.noteCaption')}
          onPress={() => setIsNoteOpen(true)}
        />
      </TileGrid>
      <LevelPath unit={unit} />
      {isNoteOpen && (
        <BottomSheet
          title={t('courses.note')}
          onClose={() => setIsNoteOpen(false)}
        >
          <Card>
            <Text size={17} selectable>
              {notes[language]}
            </Text>
          </Card>
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingVertical: spacing.md,
  },
  bannerTexts: {flex: 1},
});
