import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useAudio, usePlaybackControl, type Utterance} from '@features/audio';
import {Icon, Illustration, RaisedPressable} from '@ui/components';
import {depth, DISABLED_OPACITY, radius, spacing, useTheme} from '@ui/theme';

const SLOW_BUTTON_SIZE = 56;

interface SpeakerButtonsProps {
  utterance: Utterance;
  size: number;
  isDisabled?: boolean;
}

/** Plays a prompt from its start, at normal or slow speed. */
export function SpeakerButtons({
  utterance,
  size,
  isDisabled,
}: SpeakerButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {status} = usePlaybackControl(utterance);
  const playUtterance = useAudio(state => state.playUtterance);
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      <RaisedPressable
        accessibilityLabel={t('audio.play')}
        aria-busy={status === 'loading'}
        borderRadius={size / 3}
        contentStyle={[styles.face, {height: size, width: size}]}
        disabled={isDisabled}
        onPress={() => playUtterance(utterance)}
        shadowDepth={depth.button}
        surfaceColors={{face: 'primary', shadow: 'primaryShadow'}}
      >
        {status === 'loading' ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon
            name={status === 'playing' ? 'graphic-eq' : 'volume-up'}
            color="onPrimary"
            size={size / 2}
          />
        )}
      </RaisedPressable>
      <RaisedPressable
        accessibilityLabel={t('audio.playSlowly')}
        borderRadius={radius.tile}
        contentStyle={[styles.face, styles.slowFace]}
        disabled={isDisabled}
        onPress={() => playUtterance(utterance, 'slow')}
        surfaceColors={{face: 'surfaceMuted', shadow: 'border'}}
      >
        <Illustration name="turtle" size={36} />
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    justifyContent: 'center',
  },
  disabled: {opacity: DISABLED_OPACITY},
  face: {alignItems: 'center', justifyContent: 'center'},
  slowFace: {height: SLOW_BUTTON_SIZE, width: SLOW_BUTTON_SIZE},
});
