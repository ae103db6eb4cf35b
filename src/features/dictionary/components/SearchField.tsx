import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, RoundButton, TextInput} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  radius,
  SCREEN_GUTTER,
  spacing,
} from '@ui/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" color="primary" />
      <TextInput
        accessibilityLabel={t('dictionary.searchLabel')}
        autoCapitalize="none"
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        placeholder={t('dictionary.searchPlaceholder')}
        returnKeyType="search"
        spellCheck={false}
        style={styles.input}
        value={query}
      />
      {query !== '' && (
        <RoundButton
          icon="cancel"
          label={t('translate.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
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
    marginBottom: spacing.md,
    marginHorizontal: SCREEN_GUTTER,
    minHeight: 56,
    paddingLeft: spacing.md,
  },
  focusedField: {borderColor: colors.primary},
  input: {flex: 1},
}));
