import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Text} from '@ui/components';
import {type ColorName, radius, spacing, useTheme} from '@ui/theme';
import {formatDuration} from '@core/i18n';

import {useMicrophone} from '../logic/microphoneStore';
import {MAX_RECORDING_MS} from '../logic/recordClip';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 40;
/** The limit appears beside the timer for the last part of a recording. */
const LIMIT_WARNING_MS = 10_000;

function formatElapsedTime(elapsedMs: number): string {
  const isNearLimit = elapsedMs >= MAX_RECORDING_MS - LIMIT_WARNING_MS;
  return (isNearLimit ? [elapsedMs, MAX_RECORDING_MS] : [elapsedMs])
    .map(milliseconds => formatDuration(milliseconds / 1000))
    .join(' / ');
}

/** The input level and the timer of the current recording. */
export function LevelMeter({
  color = 'primary',
}: {
  color?: ColorName;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {levels, elapsedMs} = useMicrophone(state => state);
  return (
    <View
      accessible
      accessibilityLabel={t('recording.inProgress')}
      role="timer"
      style={styles.meter}
    >
      <View style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                backgroundColor: colors[color],
                height:
                  MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
              },
            ]}
          />
        ))}
      </View>
      <Text isBold color={color} style={styles.timer}>
        {formatElapsedTime(elapsedMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
  },
  bars: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  bar: {borderRadius: radius.pill, width: spacing.xs},
  timer: {fontVariant: ['tabular-nums'], minWidth: 44},
});
