import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {FlatPressable, Icon, RoundButton, Text} from '@ui/components';
import {SCREEN_GUTTER, spacing, TOUCH_TARGET} from '@ui/theme';

const ZOOM_STEP = 2;

interface PhotoToolbarProps {
  isOverlayVisible: boolean;
  onToggleOverlay: () => void;
  onZoom: (factor: number) => void;
}

export function PhotoToolbar({
  isOverlayVisible,
  onToggleOverlay,
  onZoom,
}: PhotoToolbarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.toolbar}>
      <FlatPressable
        accessibilityRole="switch"
        aria-checked={isOverlayVisible}
        onPress={onToggleOverlay}
        style={styles.toggle}
      >
        <Icon
          name={isOverlayVisible ? 'toggle-on' : 'toggle-off-outline'}
          size={40}
          color={isOverlayVisible ? 'primary' : 'textMuted'}
        />
        <Text variant="caption" isBold style={styles.label}>
          {t('camera.overlay')}
        </Text>
      </FlatPressable>
      <RoundButton
        icon="zoom-out"
        label={t('camera.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <RoundButton
        icon="zoom-in"
        label={t('camera.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: SCREEN_GUTTER,
  },
  toggle: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.xs,
  },
  label: {flex: 1},
});
