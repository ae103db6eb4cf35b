import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  DirectionToggle,
  Divider,
  Notice,
  RoundButton,
  Text,
  TextInput,
} from '@ui/components';
import {spacing} from '@ui/theme';
import {
  countCodePoints,
  type Direction,
  getSourceLanguage,
  MAX_TEXT_CODE_POINTS,
} from '@core/text';

interface InputCardProps {
  direction: Direction;
  text: string;
  onChangeText: (text: string) => void;
  onSwapDirection: () => void;
}

export function InputCard({
  direction,
  text,
  onChangeText,
  onSwapDirection,
}: InputCardProps): ReactElement {
  const {t} = useTranslation();
  const codePointCount = countCodePoints(text);
  const excess = codePointCount - MAX_TEXT_CODE_POINTS;
  return (
    <Card style={styles.card}>
      <DirectionToggle direction={direction} onSwap={onSwapDirection} />
      <Divider />
      <View style={styles.inputRow}>
        {/* No `maxLength`: it breaks pinyin composition on iOS. */}
        <TextInput
          accessibilityLabel={t('translate.inputLabel')}
          multiline
          onChangeText={onChangeText}
          placeholder={t(
            `translate.placeholder_${getSourceLanguage(direction)}`,
          )}
          returnKeyType="done"
          style={styles.input}
          submitBehavior="blurAndSubmit"
          value={text}
          variant="heading"
        />
        {text !== '' && (
          <RoundButton
            icon="cancel"
            label={t('translate.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <View style={styles.footer}>
        <Text
          variant="caption"
          isBold={excess > 0}
          color={excess > 0 ? 'danger' : 'textMuted'}
          align="right"
        >
          {`${codePointCount} / ${MAX_TEXT_CODE_POINTS}`}
        </Text>
        {excess > 0 && (
          <Notice
            icon="error"
            tone="danger"
            message={t('translate.tooLong', {
              maximum: MAX_TEXT_CODE_POINTS,
              excess,
            })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  inputRow: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  input: {
    flex: 1,
    maxHeight: 220,
    minHeight: 64,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  footer: {gap: spacing.xs, paddingBottom: 10, paddingHorizontal: spacing.lg},
});
