import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@ui/theme';

import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface TitledCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function TitledCard({
  icon,
  title,
  children,
}: TitledCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={22} color="primary" />
        <Text
          accessibilityRole="header"
          variant="subheading"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  header: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  title: {flex: 1},
});
