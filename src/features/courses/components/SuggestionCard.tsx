import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  HeroCard,
  type IconName,
  Illustration,
  type StatusAction,
  Tag,
  Text,
} from '@ui/components';
import {spacing, useIsSingleColumn, useTheme} from '@ui/theme';

import {useColumnCount} from '../logic/useColumnCount';

interface SuggestionCardProps {
  tagLabel: string;
  tagIcon?: IconName;
  title: string;
  action: StatusAction;
}

/** The Learn tab's hero card. */
export function SuggestionCard({
  tagLabel,
  tagIcon,
  title,
  action,
}: SuggestionCardProps): ReactElement {
  const {fontScale} = useTheme();
  const mascotSize = useColumnCount() === 1 ? 72 : 108 / fontScale;
  const isSingleColumn = useIsSingleColumn();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.texts}>
        <Tag icon={tagIcon} label={tagLabel} tone="hero" />
        <Text variant="heading" color="onHero">
          {title}
        </Text>
        <Button
          {...action}
          variant="accent"
          isCompact
          style={!isSingleColumn && styles.button}
        />
      </View>
      {!isSingleColumn && <Illustration name="elephant" size={mascotSize} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'flex-end', flexDirection: 'row'},
  texts: {flex: 1, gap: spacing.sm},
  button: {alignSelf: 'flex-start'},
});
