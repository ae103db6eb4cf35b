import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RoundButton, TextField} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel={t('dictionary.searchLabel')}
        autoCapitalize="none"
        icon="search"
        onChangeText={onChangeQuery}
        placeholder={t('dictionary.searchPlaceholder')}
        returnKeyType="search"
        spellCheck={false}
        value={query}
      >
        {query !== '' && (
          <RoundButton
            icon="cancel"
            label={t('translate.clear')}
            onPress={() => onChangeQuery('')}
          />
        )}
      </TextField>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingBottom: spacing.sm, paddingHorizontal: SCREEN_GUTTER},
});
