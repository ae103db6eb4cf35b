import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  SCREEN_GUTTER,
  spacing,
  type TextVariant,
  useIsSingleColumn,
} from '@ui/theme';

import {RoundButton} from './RoundButton';
import {Text} from './Text';

interface TopBarProps {
  title: string;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

function BarTitle({
  title,
  variant,
}: {
  title: string;
  variant: TextVariant;
}): ReactElement {
  return (
    <Text accessibilityRole="header" variant={variant} style={styles.title}>
      {title}
    </Text>
  );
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
      <BarTitle title={title} variant={isSingleColumn ? 'heading' : 'title'} />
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
      <BarTitle
        title={title}
        variant={isSingleColumn ? 'subheading' : 'heading'}
      />
      {children}
    </View>
  );
}

/** The header of a modal, with its close button. */
export function ModalTopBar({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={[styles.bar, styles.modalBar]}>
      <BarTitle
        title={title}
        variant={isSingleColumn ? 'subheading' : 'heading'}
      />
      <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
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
  modalBar: {gap: 0, paddingRight: spacing.sm},
  title: {flex: 1},
});
