import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LengthLimitNotice, RoundButton, TextInput} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  SCREEN_GUTTER,
  spacing,
} from '@ui/theme';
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
  const styles = useStyles();
  const isValid = !isBlank(draft) && !isTooLong(draft);
  const submitDraft = (): void => {
    if (isValid) {
      onSubmit(draft);
    }
  };

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextInput
          accessibilityLabel={t('translate.inputLabel')}
          onChangeText={onChangeDraft}
          onFocus={onFocus}
          onSubmitEditing={submitDraft}
          placeholder={t(`translate.placeholder_${language}`)}
          returnKeyType="send"
          style={styles.input}
          testID="draft"
          value={draft}
        />
        <RoundButton
          disabled={!isValid}
          icon="send"
          label={t('conversation.send')}
          variant="primary"
          onPress={submitDraft}
        />
      </View>
      <LengthLimitNotice text={draft} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  field: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderRadius: radius.tile,
    borderWidth: BORDER_WIDTH,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  input: {flex: 1, marginHorizontal: spacing.md},
}));
