import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, TOUCH_TARGET, useIsSingleColumn} from '@ui/theme';

import {FlatPressable} from './FlatPressable';
import {Text} from './Text';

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
  const isSingleColumn = useIsSingleColumn();
  return (
    <View
      style={[styles.row, !isSingleColumn && styles.inlineRow]}
      testID={testID}
    >
      <FlatPressable
        onPress={onPress}
        style={[styles.texts, !isSingleColumn && styles.inlineTexts]}
      >
        {thumbnail}
        <View style={styles.lines}>
          <Text variant="subheading">{target}</Text>
          {roman ? (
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
  texts: {gap: spacing.md, justifyContent: 'center', minHeight: TOUCH_TARGET},
  inlineTexts: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-start',
  },
  lines: {flexShrink: 1},
  actions: {flexDirection: 'row', gap: spacing.xs, justifyContent: 'flex-end'},
});
