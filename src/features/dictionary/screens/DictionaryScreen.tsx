import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {listContentStyle, Screen, Skeleton, TabTopBar} from '@ui/components';
import {radius, spacing} from '@ui/theme';
import {useDictionary} from '@core/dictionary';
import {isBlank} from '@core/text';

import {Phrasebook} from '../components/Phrasebook';
import {RecentLookups} from '../components/RecentLookups';
import {SearchField} from '../components/SearchField';
import {SearchResults} from '../components/SearchResults';
import {createSearchIndex} from '../logic/searchDictionary';

export function DictionaryScreen(): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const dictionary = useDictionary();
  // The tab draws first; the index is built in a second render.
  const deferredDictionary = useDeferredValue(dictionary ?? null, null);
  const searchIndex = useMemo(
    () => deferredDictionary && createSearchIndex(deferredDictionary),
    [deferredDictionary],
  );

  return (
    <Screen
      isScrollable={false}
      header={<TabTopBar title={t('dictionary.title')} />}
    >
      <SearchField query={query} onChangeQuery={setQuery} />
      {searchIndex && !isBlank(deferredQuery) ? (
        <SearchResults searchIndex={searchIndex} query={deferredQuery} />
      ) : (
        <ScrollView
          contentContainerStyle={[listContentStyle, styles.sections]}
          keyboardShouldPersistTaps="handled"
        >
          {dictionary ? (
            <>
              <RecentLookups dictionary={dictionary} />
              <Phrasebook dictionary={dictionary} />
            </>
          ) : (
            <Skeleton height={320} borderRadius={radius.card} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.md},
});
