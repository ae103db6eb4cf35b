import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SCREEN_GUTTER, spacing, useIsSingleColumn} from '@ui/theme';

import {RoundButton} from './RoundButton';
import {Text} from './Text';

interface TopBarProps {
  title: string;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabTopBar({
  title,
  leading,
  children,
}: TopBarProps & {leading?: ReactNode}): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.bar}>
      {!isSingleColumn && leading}
      <Text
        accessibilityRole="header"
        variant={isSingleColumn ? 'heading' : 'title'}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="arrow-back"
      iconColor="text"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The header of a stacked screen, with its back button. */
export function TopBar({title, children}: TopBarProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={[styles.bar, styles.stackedBar]}>
      <BackButton />
      <Text
        accessibilityRole="header"
        variant={isSingleColumn ? 'subheading' : 'heading'}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <Text accessibilityRole="header" variant="subheading">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 68,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
  },
  stackedBar: {gap: spacing.xs, paddingLeft: spacing.xs},
  title: {flex: 1},
});
