import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SentenceTexts} from '@features/courses';
import {AutoScrollList, FlatPressable, SectionTitle, Tag} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  useIsSingleColumn,
} from '@ui/theme';
import type {Caption, Video} from '@core/api';
import {formatDuration} from '@core/i18n';

interface TranscriptLineProps {
  caption: Caption;
  isActive: boolean;
  onSeek: (positionSec: number) => void;
}

function TranscriptLine({
  caption,
  isActive,
  onSeek,
}: TranscriptLineProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <FlatPressable
      aria-selected={isActive}
      onPress={() => onSeek(caption.startSec)}
      style={[
        styles.line,
        !isSingleColumn && styles.inlineLine,
        isActive && styles.activeLine,
      ]}
      testID="transcript-line"
    >
      <View style={!isSingleColumn && styles.fill}>
        <SentenceTexts sentence={caption} />
      </View>
      <Tag
        icon={isActive ? 'graphic-eq' : 'play-arrow'}
        label={formatDuration(caption.startSec)}
        tone={isActive ? 'primary' : 'neutral'}
      />
    </FlatPressable>
  );
}

// The position changes several times a second, and a lesson has about 50 lines.
const MemoizedTranscriptLine = memo(TranscriptLine);

interface TranscriptProps extends Pick<TranscriptLineProps, 'onSeek'> {
  video: Video;
  activeIndex: number;
}

export function Transcript({
  video,
  activeIndex,
  onSeek,
}: TranscriptProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // With large text the top bar has no room for the voice tag.
  const isSingleColumn = useIsSingleColumn();
  const {captions, credit, kind, voice} = video;
  return (
    <AutoScrollList
      activeIndex={activeIndex}
      header={
        <View style={styles.header}>
          {captions.length > 0 && (
            <SectionTitle>{t('video.transcript')}</SectionTitle>
          )}
          <View style={styles.tags}>
            <Tag label={t(`courses.video_${kind}`)} tone="accent" />
            {isSingleColumn && (
              <Tag label={t(`audio.voice_${voice}`)} tone="neutral" />
            )}
            {credit ? <Tag label={credit} /> : null}
          </View>
        </View>
      }
    >
      {captions.map((caption, index) => (
        <MemoizedTranscriptLine
          key={index}
          caption={caption}
          isActive={index === activeIndex}
          onSeek={onSeek}
        />
      ))}
    </AutoScrollList>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
  tags: {flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: 6},
  line: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  inlineLine: {flexDirection: 'row'},
  activeLine: {
    backgroundColor: colors.primarySoft,
    borderColor: colors.primary,
  },
  fill: {flex: 1},
}));
