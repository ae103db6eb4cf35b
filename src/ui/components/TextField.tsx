import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {BORDER_WIDTH, createStyleHook, radius, spacing} from '@ui/theme';

import {Icon, type IconName} from './Icon';
import {TextInput, type TextInputProps} from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** A round button at the end of the field. */
  children?: ReactNode;
}

/** A single-line input in a frame that shows the focus. */
export function TextField({
  icon,
  children,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {icon && <Icon name={icon} color="primary" />}
      <TextInput
        {...inputProps}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        style={styles.input}
      />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  focusedField: {borderColor: colors.primary},
  input: {flex: 1},
}));
