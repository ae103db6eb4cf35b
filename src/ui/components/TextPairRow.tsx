import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET, useIsSingleColumn} from '@ui/theme';

import {FlatPressable} from './FlatPressable';
import {Text} from './Text';

/** A longer `target` is set as a paragraph: in regular weight, without `roman`, and at the row's full width. */
const MAX_PHRASE_LENGTH = 80;

interface TextPairRowProps {
  target: string;
  source: string;
  /** Romanisation or pinyin of `target`. */
  roman?: string;
  /** A picture before the texts. */
  thumbnail?: ReactNode;
  /** Shown below the texts. */
  footnote?: ReactNode;
  onPress: () => void;
  /** Round buttons at the end of the row. */
  children: ReactNode;
  testID?: string;
}

/** A list row with a text, its translation and their actions. */
export function TextPairRow({
  target,
  source,
  roman,
  thumbnail,
  footnote,
  onPress,
  children,
  testID,
}: TextPairRowProps): ReactElement {
  const isParagraph = target.length > MAX_PHRASE_LENGTH;
  const isStacked = useIsSingleColumn() || isParagraph;
  return (
    <View style={[styles.row, !isStacked && styles.inlineRow]} testID={testID}>
      <FlatPressable
        onPress={onPress}
        style={[styles.texts, !isStacked && styles.inlineTexts]}
      >
        {thumbnail}
        <View style={styles.lines}>
          <Text variant={isParagraph ? 'body' : 'subheading'}>{target}</Text>
          {roman && !isParagraph ? (
            <Text variant="caption" color="primary" isPhonetic>
              {roman}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {source}
          </Text>
          {footnote}
        </View>
      </FlatPressable>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: 10},
  inlineRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  texts: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
  },
  inlineTexts: {flex: 1},
  lines: {flexShrink: 1},
  actions: {flexDirection: 'row', gap: spacing.xs, justifyContent: 'flex-end'},
});
