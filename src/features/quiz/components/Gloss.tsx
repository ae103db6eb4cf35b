import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '@ui/components';
import {spacing} from '@ui/theme';

import type {SpokenText} from '../logic/quizWord';
import {useMeaning} from '../logic/useMeaning';

/** A Lao text above its romanisation and meaning. */
export function Gloss({text}: {text: SpokenText}): ReactElement {
  const meaning = useMeaning(text);
  return (
    <>
      <Text variant="heading">{text.lao}</Text>
      <View style={styles.row}>
        <Text size={15} color="textMuted" isPhonetic style={styles.text}>
          {text.roman}
        </Text>
        <Text size={15} style={styles.text}>
          {meaning}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  text: {maxWidth: '100%'},
});
