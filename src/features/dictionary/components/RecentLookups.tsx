import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RaisedPressable, RoundButton, SectionTitle, Text} from '@ui/components';
import {spacing} from '@ui/theme';
import type {Dictionary} from '@core/dictionary';

import {useRecentLookups} from '../logic/recentLookupsStore';

export function RecentLookups({
  dictionary,
}: {
  dictionary: Dictionary;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {entryIds, clearLookups} = useRecentLookups(state => state);
  const entries = entryIds.flatMap(id => dictionary.getEntry(id) ?? []);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionTitle>{t('dictionary.recent')}</SectionTitle>
        <RoundButton
          icon="delete"
          label={t('dictionary.clearRecent')}
          onPress={clearLookups}
        />
      </View>
      <View style={styles.chips}>
        {entries.map(({id, lao, zh}) => (
          <RaisedPressable
            key={id}
            contentStyle={styles.chipContent}
            onPress={() =>
              navigation.navigate('DictionaryEntry', {entryId: id})
            }
            style={styles.chip}
          >
            <Text>{[{text: `${lao} `}, {text: zh, color: 'textMuted'}]}</Text>
          </RaisedPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  chip: {maxWidth: '100%'},
  chipContent: {
    justifyContent: 'center',
    minHeight: 45,
    paddingHorizontal: spacing.md,
  },
});
