import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {
  FlatPressable,
  Icon,
  RaisedPressable,
  RoundButton,
  Text,
} from '@ui/components';
import {
  createStyleHook,
  depth,
  radius,
  spacing,
  TOUCH_TARGET,
  useTheme,
} from '@ui/theme';
import type {Video} from '@core/api';

import {findNextStartSec, findPreviousStartSec} from '../logic/captions';
import type {VideoPlayer} from '../logic/useVideoPlayer';
import {SeekBar} from './SeekBar';

const ACTION_ICONS = {
  play: 'play-arrow',
  pause: 'pause',
  replay: 'replay',
} as const;

function PlaybackButton({player}: {player: VideoPlayer}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const startAction = player.hasEnded ? 'replay' : 'play';
  const action = player.isPlaying ? 'pause' : startAction;
  return (
    <RaisedPressable
      accessibilityLabel={t(`video.${action}`)}
      aria-busy={player.isBuffering}
      borderRadius={radius.pill}
      contentStyle={styles.playbackButton}
      onPress={player.togglePlayback}
      shadowDepth={depth.button}
      surfaceColors={{face: 'accent', shadow: 'accentShadow'}}
    >
      {player.isBuffering ? (
        <ActivityIndicator color={colors.onAccent} />
      ) : (
        <Icon name={ACTION_ICONS[action]} size={32} color="onAccent" />
      )}
    </RaisedPressable>
  );
}

interface VideoControlsProps {
  player: VideoPlayer;
  video: Video;
}

export function VideoControls({
  player,
  video,
}: VideoControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {positionSec, rate, seekTo} = player;
  const nextStartSec = findNextStartSec(video.captions, positionSec);
  return (
    <View style={styles.controls}>
      <SeekBar
        positionSec={positionSec}
        durationSec={video.durationSec}
        onSeek={seekTo}
      />
      <View style={styles.row}>
        <View style={styles.side}>
          <FlatPressable
            accessibilityLabel={t('video.speed', {rate})}
            onPress={player.selectNextRate}
            style={styles.rateButton}
          >
            <Text variant="label" size={13} color="primary">{`${rate}×`}</Text>
          </FlatPressable>
        </View>
        <RoundButton
          icon="skip-previous"
          iconColor="text"
          label={t('video.previousLine')}
          onPress={() =>
            seekTo(findPreviousStartSec(video.captions, positionSec))
          }
        />
        <PlaybackButton player={player} />
        <RoundButton
          icon="skip-next"
          iconColor="text"
          label={t('video.nextLine')}
          disabled={nextStartSec === undefined}
          onPress={() => seekTo(nextStartSec ?? positionSec)}
        />
        <View style={[styles.side, styles.trailingSide]}>
          <RoundButton
            icon="picture-in-picture-alt"
            label={t('video.pictureInPicture')}
            variant="soft"
            onPress={player.enterPictureInPicture}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  controls: {paddingBottom: spacing.md, paddingHorizontal: spacing.lg},
  row: {alignItems: 'center', flexDirection: 'row'},
  side: {alignItems: 'flex-start', flex: 1},
  trailingSide: {alignItems: 'flex-end'},
  playbackButton: {
    alignItems: 'center',
    height: 55,
    justifyContent: 'center',
    width: 60,
  },
  rateButton: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
  },
}));
