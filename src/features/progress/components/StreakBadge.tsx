import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FlatPressable, Illustration, Text} from '@ui/components';
import {
  createStyleHook,
  radius,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
} from '@ui/theme';

import {useStreak} from '../logic/useToday';

export function StreakBadge(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const days = useStreak().current;
  const label = t('progress.streak', {days});
  return (
    <FlatPressable
      accessibilityLabel={label}
      onPress={() => navigation.navigate('Progress')}
      style={styles.touchTarget}
    >
      <View style={styles.badge}>
        <Illustration name="fire" size={20} />
        <Text variant="caption" size={15} isBold>
          {isSingleColumn || days === 0 ? String(days) : label}
        </Text>
      </View>
    </FlatPressable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  touchTarget: {justifyContent: 'center', minHeight: TOUCH_TARGET},
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accentSoft,
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
}));
