import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button, Card, FlatPressable, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {GoalRing, useGoalCaption} from './GoalRing';

/** Today's goal ring, which opens Progress, and the Practice button. */
export function GoalCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const caption = useGoalCaption();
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
      <Button
        icon="bolt"
        label={t('progress.practice')}
        isCompact
        onPress={() => navigation.navigate('Practice')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  row: {alignItems: 'center', flexDirection: 'row', gap: 10},
  fill: {flex: 1},
});
