import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import {Flower} from '@ui/components';
import {durationMs, radius, spacing, useTheme} from '@ui/theme';

import type {BoardCard} from '../logic/question';
import {BoardCardView} from './BoardCardView';
import {ChoiceCard, type ChoiceStatus} from './ChoiceCard';

export const MEMORY_CARD_GAP = spacing.md;
const PERSPECTIVE = 800;

function CardFace({
  isVisible,
  style,
  children,
}: ViewProps & {isVisible: boolean}): ReactElement {
  const degrees = useDerivedValue(() =>
    withTiming(isVisible ? 0 : 180, {duration: durationMs.transition}),
  );
  const flipStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 1 : 0,
    transform: [{perspective: PERSPECTIVE}, {rotateY: `${degrees.get()}deg`}],
  }));
  return (
    <View aria-hidden={!isVisible} style={[style, !isVisible && styles.inert]}>
      <Animated.View style={[styles.fill, flipStyle]}>{children}</Animated.View>
    </View>
  );
}

interface MemoryCardProps {
  card: BoardCard;
  cardNumber: number;
  status: ChoiceStatus;
  onFlip: () => void;
}

/** Both faces stay mounted, so the card keeps its size when it flips. */
export function MemoryCard({
  card,
  cardNumber,
  status,
  onFlip,
}: MemoryCardProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isFaceDown = status === 'faceDown';
  return (
    <View style={styles.cell} testID="memory-card">
      <CardFace isVisible={!isFaceDown} style={styles.fill}>
        <BoardCardView
          card={card}
          columnGap={MEMORY_CARD_GAP}
          onPress={onFlip}
          status={isFaceDown ? 'idle' : status}
        />
      </CardFace>
      <CardFace isVisible={isFaceDown} style={StyleSheet.absoluteFill}>
        <ChoiceCard
          accessibilityLabel={t('quiz.faceDownCard', {number: cardNumber})}
          borderRadius={radius.tile}
          onPress={onFlip}
          status="faceDown"
          style={styles.fill}
        >
          <Flower
            size={48}
            petalColor={colors.onHero}
            centerColor={colors.accent}
          />
        </ChoiceCard>
      </CardFace>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {flexBasis: '40%', flexGrow: 1, minHeight: 116},
  fill: {flexGrow: 1},
  inert: {pointerEvents: 'none'},
});
