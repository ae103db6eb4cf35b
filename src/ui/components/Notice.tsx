import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {BORDER_WIDTH, radius, spacing, useTheme} from '@ui/theme';

import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import type {StatusAction} from './StatusView';
import {type ColorTone, TONE_COLORS} from './Tag';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: ColorTone;
  action?: StatusAction;
}

/** An inline hint or warning. */
export function Notice({
  message,
  icon = 'info',
  tone = 'accent',
  action,
}: NoticeProps): ReactElement {
  const {colors, isNight} = useTheme();
  const {background, content} = TONE_COLORS[tone];
  // The dark accent fill is indistinct on the other dark surfaces, so an outline replaces it.
  const surfaceStyle =
    isNight && tone === 'accent'
      ? {backgroundColor: colors.surface, borderColor: colors.accentShadow}
      : {backgroundColor: colors[background], borderColor: colors[background]};
  return (
    <View aria-live="polite" style={[styles.notice, surfaceStyle]}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={content} />
        <Text variant="caption" color={content} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    gap: spacing.sm,
    padding: spacing.md - BORDER_WIDTH,
  },
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  message: {flex: 1},
});
