import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  DirectionToggle,
  Divider,
  LengthLimitNotice,
  RoundButton,
  Text,
  TextInput,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {
  countCodePoints,
  getSourceLanguage,
  isTooLong,
  MAX_TEXT_CODE_POINTS,
} from '@core/text';

import type {Translator} from '../logic/useTranslator';

export function InputCard({
  translator,
}: {
  translator: Translator;
}): ReactElement {
  const {t} = useTranslation();
  const {input, changeText, swapDirection} = translator;
  const {direction, text} = input;
  const isSingleColumn = useIsSingleColumn();
  const isOverLimit = isTooLong(text);
  return (
    <Card style={styles.card}>
      <DirectionToggle direction={direction} onSwap={swapDirection} />
      <Divider />
      <View style={styles.inputRow}>
        {/* No `maxLength`: it breaks pinyin composition on iOS. */}
        <TextInput
          accessibilityLabel={t('translate.inputLabel')}
          multiline
          onChangeText={changeText}
          placeholder={t(
            `translate.placeholder_${getSourceLanguage(direction)}`,
          )}
          returnKeyType="done"
          style={styles.input}
          submitBehavior="blurAndSubmit"
          value={text}
          variant={isSingleColumn ? 'subheading' : 'heading'}
        />
        {text !== '' && (
          <RoundButton
            icon="cancel"
            label={t('translate.clear')}
            onPress={() => changeText('')}
          />
        )}
      </View>
      <View style={styles.footer}>
        <Text
          variant="caption"
          isBold={isOverLimit}
          color={isOverLimit ? 'danger' : 'textMuted'}
          align="right"
        >
          {`${countCodePoints(text)} / ${MAX_TEXT_CODE_POINTS}`}
        </Text>
        <LengthLimitNotice text={text} />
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
    marginTop: spacing.md,
    maxHeight: 208,
    minHeight: 52,
    textAlignVertical: 'top',
  },
  footer: {gap: spacing.xs, paddingBottom: 10, paddingHorizontal: spacing.lg},
});
