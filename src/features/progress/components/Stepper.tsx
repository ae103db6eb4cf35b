import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RoundButton, Text} from '@ui/components';
import {useIsSingleColumn} from '@ui/theme';

interface StepperProps {
  /** Names the value for screen readers. */
  name: string;
  valueText: string;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep: (sign: -1 | 1) => void;
}

export function Stepper({
  name,
  valueText,
  canDecrease = true,
  canIncrease = true,
  onStep,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.row}>
      <RoundButton
        icon="remove"
        label={t('progress.decrease', {name})}
        variant="soft"
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <Text
        aria-live="polite"
        variant="title"
        size={isSingleColumn ? 20 : 26}
        align="center"
        style={styles.value}
      >
        {valueText}
      </Text>
      <RoundButton
        icon="add"
        label={t('progress.increase', {name})}
        variant="soft"
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  value: {flex: 1},
});
