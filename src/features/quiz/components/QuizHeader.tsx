import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RoundButton} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';

/** The close button, followed by the children. */
export function QuizHeader({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <RoundButton
        icon="close"
        iconColor="text"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
  },
});
