import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {FixedSizeText, FlatPressable} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {TextBlock} from '@core/api';

import {
  type BlockFrame,
  calculateBadgeCenter,
  type Size,
} from '../logic/blockLayout';
import {fitFontSize} from '../logic/fitFontSize';
import {BlockBadge} from './BlockBadge';

// Lengths are in units of the oversampled canvas.
const MIN_BADGE_DIAMETER = 14;
const MAX_BADGE_DIAMETER = 52;
const BORDER_WIDTH_RATIO = 0.07;
const CORNER_RADIUS_RATIO = 0.25;
const MAX_FONT_SIZE_RATIO = 0.6;
const TINT_OPACITY = 0.2;

interface BlockBoxProps {
  block: TextBlock;
  frame: BlockFrame;
  /** The median height of all frames, which gives the boxes one badge size and similar text sizes. */
  medianHeight: number;
  canvas: Size;
  isSelected: boolean;
  isOverlayVisible: boolean;
  onPress: () => void;
}

/** A numbered box on the photo. Its decorations shrink with the text, so a dense page stays legible. */
export function BlockBox({
  block,
  frame,
  medianHeight,
  canvas,
  isSelected,
  isOverlayVisible,
  onPress,
}: BlockBoxProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {center, width, height, angle} = frame;
  const diameter = clamp(medianHeight, MIN_BADGE_DIAMETER, MAX_BADGE_DIAMETER);
  const badgeCenter = calculateBadgeCenter(frame, diameter, canvas);
  const borderWidth = diameter * BORDER_WIDTH_RATIO;
  const borderRadius = diameter * CORNER_RADIUS_RATIO;
  const hasOverlay = isOverlayVisible && block.targetText !== '';
  const palette = isSelected
    ? {border: colors.primary, tint: colors.primary, cover: colors.primarySoft}
    : {border: colors.accentShadow, tint: colors.accent, cover: colors.surface};

  const boxStyle = {
    borderColor: palette.border,
    borderRadius,
    borderWidth,
    left: center.x - width / 2 - borderRadius,
    minHeight: height + 2 * borderWidth,
    paddingHorizontal: borderRadius - borderWidth,
    top: center.y - height / 2 - borderWidth,
    transform: [{rotate: `${angle}rad`}],
    width: width + 2 * borderRadius,
  };
  const fillStyle = hasOverlay
    ? {backgroundColor: palette.cover}
    : {backgroundColor: palette.tint, opacity: TINT_OPACITY};

  return (
    <>
      <FlatPressable
        accessibilityLabel={t('camera.blockLabel', {number: block.index + 1})}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.box, boxStyle]}
        testID="block-box"
      >
        <View style={[StyleSheet.absoluteFill, fillStyle]} />
        {hasOverlay && (
          <FixedSizeText
            size={Math.min(
              fitFontSize(block.targetText, frame),
              medianHeight * MAX_FONT_SIZE_RATIO,
            )}
          >
            {block.targetText}
          </FixedSizeText>
        )}
      </FlatPressable>
      <FlatPressable
        aria-hidden
        onPress={onPress}
        style={[
          styles.badge,
          {
            left: badgeCenter.x - diameter / 2,
            top: badgeCenter.y - diameter / 2,
          },
        ]}
      >
        <BlockBadge
          index={block.index}
          diameter={diameter}
          isSelected={isSelected}
        />
      </FlatPressable>
    </>
  );
}

const styles = StyleSheet.create({
  box: {justifyContent: 'center', overflow: 'hidden', position: 'absolute'},
  badge: {position: 'absolute'},
});
