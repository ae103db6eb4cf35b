import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  CARD_COLORS,
  Icon,
  RaisedPressable,
  type RaisedPressableProps,
  type SurfaceColors,
} from '@ui/components';
import {spacing} from '@ui/theme';

import {AnswerMotion} from './AnswerMotion';

export type ChoiceStatus =
  'idle' | 'faceDown' | 'selected' | 'correct' | 'wrong';

export const CHOICE_APPEARANCES: Record<
  ChoiceStatus,
  SurfaceColors & {isCorrect?: boolean}
> = {
  idle: CARD_COLORS,
  faceDown: {face: 'hero', shadow: 'heroShadow'},
  selected: {face: 'primarySoft', shadow: 'primary', border: 'primary'},
  correct: {
    face: 'successSoft',
    shadow: 'success',
    border: 'success',
    isCorrect: true,
  },
  wrong: {
    face: 'dangerSoft',
    shadow: 'danger',
    border: 'danger',
    isCorrect: false,
  },
};

interface VerdictIconProps {
  isCorrect: boolean;
  size: number;
}

export function VerdictIcon({isCorrect, size}: VerdictIconProps): ReactElement {
  return isCorrect ? (
    <Icon name="check-circle" color="success" size={size} />
  ) : (
    <Icon name="cancel" color="danger" size={size} />
  );
}

interface ChoiceCardProps extends RaisedPressableProps {
  status: ChoiceStatus;
}

/** An option or board card that shows its status by colour, icon and motion. */
export function ChoiceCard({
  status,
  style,
  contentStyle,
  children,
  ...pressableProps
}: ChoiceCardProps): ReactElement {
  const {isCorrect, ...surfaceColors} = CHOICE_APPEARANCES[status];
  return (
    <AnswerMotion isCorrect={isCorrect} style={style}>
      <RaisedPressable
        aria-selected={status === 'selected'}
        contentStyle={[styles.content, contentStyle]}
        style={styles.card}
        surfaceColors={surfaceColors}
        {...pressableProps}
      >
        {children}
        {isCorrect !== undefined && (
          <View style={styles.verdict}>
            <VerdictIcon isCorrect={isCorrect} size={18} />
          </View>
        )}
      </RaisedPressable>
    </AnswerMotion>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  verdict: {position: 'absolute', right: 6, top: 6},
});
