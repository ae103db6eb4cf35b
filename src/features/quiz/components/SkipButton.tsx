import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {FlatPressable, Text} from '@ui/components';
import {TOUCH_TARGET} from '@ui/theme';

interface SkipButtonProps {
  label: string;
  onPress: () => void;
}

export function SkipButton({label, onPress}: SkipButtonProps): ReactElement {
  return (
    <FlatPressable
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    >
      <Text isBold color="textMuted" align="center">
        {label}
      </Text>
    </FlatPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    marginTop: 'auto',
    minHeight: TOUCH_TARGET,
  },
});
