import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {Text} from '@ui/components';
import {createStyleHook, radius, spacing, TOUCH_TARGET} from '@ui/theme';
import {formatDuration} from '@core/i18n';

const THUMB_SIZE = 18;
const ACCESSIBILITY_STEP_SEC = 10;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number>();
  const clampPosition = (seconds: number): number =>
    Math.min(Math.max(seconds, 0), durationSec);
  const convertToPosition = (x: number): number =>
    clampPosition((x / width) * durationSec);
  const shownSec = draggedSec ?? clampPosition(positionSec);

  // A tap begins and finalises the gesture without activating it.
  const panGesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({x}) => setDraggedSec(convertToPosition(x)),
    onUpdate: ({x}) => setDraggedSec(convertToPosition(x)),
    onFinalize: ({x}) => {
      onSeek(convertToPosition(x));
      setDraggedSec(undefined);
    },
  });

  return (
    <View style={styles.row}>
      <Text variant="label" size={13} style={styles.time}>
        {formatDuration(shownSec)}
      </Text>
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          accessibilityLabel={t('video.position')}
          accessibilityRole="adjustable"
          aria-valuemax={durationSec}
          aria-valuemin={0}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={formatDuration(shownSec)}
          onAccessibilityAction={({nativeEvent}) => {
            const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
            onSeek(clampPosition(positionSec + sign * ACCESSIBILITY_STEP_SEC));
          }}
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          style={styles.touchTarget}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                {width: `${(shownSec / durationSec) * 100}%`},
              ]}
            >
              <View style={styles.thumb} />
            </View>
          </View>
        </View>
      </GestureDetector>
      <Text
        variant="label"
        size={13}
        color="textMuted"
        align="right"
        style={styles.time}
      >
        {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors, fontScale}) => ({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  // Digits differ in width, which would make the track jitter.
  time: {minWidth: 32 * fontScale},
  touchTarget: {flex: 1, height: TOUCH_TARGET, justifyContent: 'center'},
  track: {backgroundColor: colors.surfaceMuted, borderRadius: radius.pill},
  fill: {
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    height: 8,
    justifyContent: 'center',
  },
  thumb: {
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
    height: THUMB_SIZE,
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
  },
}));
