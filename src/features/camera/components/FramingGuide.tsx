import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tag} from '@ui/components';
import {createStyleHook, radius, spacing, useIsSingleColumn} from '@ui/theme';

const CORNER_STYLES = [
  {left: 0, top: 0},
  {right: 0, top: 0, transform: [{rotate: '90deg'}]},
  {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
];

/** Corner marks and a hint over the camera picture. Touches pass through to focus and zoom. */
export function FramingGuide(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // In large text the hint would cover much of the picture.
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.guide}>
      {CORNER_STYLES.map((cornerStyle, index) => (
        <View key={index} style={[styles.corner, cornerStyle]} />
      ))}
      {!isSingleColumn && (
        <Tag
          label={t('camera.framingHint')}
          tone="accent"
          style={styles.hint}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  guide: {
    flex: 1,
    justifyContent: 'flex-end',
    margin: spacing.lg,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  corner: {
    borderColor: colors.accent,
    borderLeftWidth: spacing.xs,
    borderTopLeftRadius: radius.small,
    borderTopWidth: spacing.xs,
    height: spacing.xxl,
    position: 'absolute',
    width: spacing.xxl,
  },
  hint: {alignSelf: 'center'},
}));
