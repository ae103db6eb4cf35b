import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, FlatPressable, Text} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  spacing,
  useIsSingleColumn,
} from '@ui/theme';

import {useDueWordCount} from '../logic/useDueWordCount';
import {GoalRing, useGoalCaption} from './GoalRing';

/** Today's goal ring, which opens Progress, and the Practice button with the number of due words. */
export function GoalCard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const caption = useGoalCaption();
  const dueCount = useDueWordCount();
  return (
    <Card style={[styles.card, !isSingleColumn && styles.row]}>
      <FlatPressable
        onPress={() => navigation.navigate('Progress')}
        style={[styles.row, !isSingleColumn && styles.fill]}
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
          icon="bolt"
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
