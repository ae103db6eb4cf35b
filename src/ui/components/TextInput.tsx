import type {ReactElement, Ref} from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {
  getFontStyle,
  getMaxSystemFontScale,
  splitScriptRuns,
  TEXT_VARIANTS,
  type TextVariant,
  TOUCH_TARGET,
  useTheme,
} from '@ui/theme';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's colours and font scale. Its container draws the frame. */
export function TextInput({
  variant = 'subheading',
  style,
  ...nativeProps
}: TextInputProps): ReactElement {
  const {colors, fontScale, isNight} = useTheme();
  const visibleText = nativeProps.value || nativeProps.placeholder || '';
  const hasLao = splitScriptRuns(visibleText).some(run => run.script === 'lao');
  const fontSize = TEXT_VARIANTS[variant].size * fontScale;

  return (
    <NativeTextInput
      cursorColor={colors.primary}
      keyboardAppearance={isNight ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxSystemFontScale(fontScale)}
      placeholderTextColor={colors.textMuted}
      style={[
        styles.input,
        getFontStyle(hasLao ? 'lao' : 'latin', fontSize, false),
        {color: colors.text},
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});
