import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  getFontStyle,
  getLineHeight,
  getMaxSystemFontScale,
  splitScriptRuns,
  TEXT_VARIANTS,
  type TextVariant,
  useTheme,
} from '@ui/theme';

/** A part of a text with its own emphasis. */
export interface TextSpan {
  text: string;
  color?: ColorName;
  backgroundColor?: ColorName;
  isUnderlined?: boolean;
}

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  children: string | TextSpan[];
  variant?: TextVariant;
  /** Overrides the variant's size, in dp at a font scale of 1. */
  size?: number;
  isBold?: boolean;
  /** Set for pinyin and romanisation. */
  isPhonetic?: boolean;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** The app's only text component: it owns fonts, scaling and line height. */
export function Text({
  children,
  variant = 'body',
  size = TEXT_VARIANTS[variant].size,
  isBold = TEXT_VARIANTS[variant].isBold,
  isPhonetic = false,
  color = 'text',
  align,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const {colors, fontScale} = useTheme();
  const fontSize = size * fontScale;
  const spans: TextSpan[] =
    typeof children === 'string' ? [{text: children}] : children;
  const runs = spans.flatMap(span =>
    splitScriptRuns(span.text, isPhonetic ? 'phonetic' : 'latin').map(run => ({
      ...span,
      ...run,
    })),
  );
  const hasLao = runs.some(run => run.script === 'lao');

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxSystemFontScale(fontScale)}
      style={[
        {
          color: colors[color],
          fontSize,
          lineHeight: getLineHeight(fontSize, hasLao),
          textAlign: align,
        },
        style,
      ]}
      {...nativeProps}
    >
      {runs.map((run, index) => (
        <NativeText
          key={index}
          style={[
            getFontStyle(run.script, fontSize, isBold),
            run.color && {color: colors[run.color]},
            run.backgroundColor && {
              backgroundColor: colors[run.backgroundColor],
            },
            run.isUnderlined && styles.underlined,
          ]}
        >
          {run.text}
        </NativeText>
      ))}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  underlined: {textDecorationLine: 'underline'},
});
