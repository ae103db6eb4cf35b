import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {LengthLimitNotice, RoundButton, TextField} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';
import {isBlank, isTooLong, type Language} from '@core/text';

interface DraftFieldProps {
  language: Language;
  draft: string;
  onChangeDraft: (draft: string) => void;
  onFocus: () => void;
  onSubmit: (text: string) => void;
}

export function DraftField({
  language,
  draft,
  onChangeDraft,
  onFocus,
  onSubmit,
}: DraftFieldProps): ReactElement {
  const {t} = useTranslation();
  const isValid = !isBlank(draft) && !isTooLong(draft);
  const submitDraft = (): void => {
    if (isValid) {
      onSubmit(draft);
    }
  };

  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel={t('translate.inputLabel')}
        onChangeText={onChangeDraft}
        onFocus={onFocus}
        onSubmitEditing={submitDraft}
        placeholder={t(`translate.placeholder_${language}`)}
        returnKeyType="send"
        testID="draft"
        value={draft}
      >
        <RoundButton
          disabled={!isValid}
          icon="send"
          label={t('conversation.send')}
          variant="primary"
          onPress={submitDraft}
        />
      </TextField>
      <LengthLimitNotice text={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
});
