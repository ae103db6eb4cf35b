import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Button, Card, FlatPressable, Text} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  useTextScale,
} from '@ui/theme';

import {useDueWordCount} from '../logic/useDueWordCount';
import {GoalRing, useGoalCaption} from './GoalRing';

/** Below this window width, in dp at a font scale of 1, the button's icon makes the title wrap. */
const MIN_ICON_WINDOW_WIDTH = 384;

interface GoalCardProps {
  /** Puts the button below the ring. */
  isStacked?: boolean;
}

/** Today's goal ring, which opens Progress, and the Practice button with the number of due words. */
export function GoalCard({isStacked = false}: GoalCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasIconSpace =
    useWindowDimensions().width / useTextScale() >= MIN_ICON_WINDOW_WIDTH;
  const caption = useGoalCaption();
  const dueCount = useDueWordCount();
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <FlatPressable
        onPress={() => navigation.navigate('Progress')}
        style={[styles.row, !isStacked && styles.fill]}
      >
        <GoalRing />
        <View style={styles.fill}>
          <Text variant="subheading">{t('progress.todayGoal')}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
      </FlatPressable>
      <View>
        <Button
          icon={isStacked || hasIconSpace ? 'bolt' : undefined}
          label={t('progress.practice')}
          isCompact
          onPress={() => navigation.navigate('Practice')}
        />
        {dueCount > 0 && (
          <View
            accessible
            accessibilityLabel={`${t('progress.dueWords')}: ${dueCount}`}
            style={styles.badge}
          >
            <Text variant="label" color="onAccent" align="center">
              {String(dueCount)}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {gap: spacing.md, padding: spacing.md},
  row: {alignItems: 'center', flexDirection: 'row', gap: 10},
  fill: {flex: 1},
  badge: {
    backgroundColor: colors.accent,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    borderWidth: BORDER_WIDTH,
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 2,
    pointerEvents: 'none',
    position: 'absolute',
    right: -6,
    top: -14,
  },
}));
