import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {CardSegment, listContentStyle, StatusView} from '@ui/components';
import {useDefaultDirection} from '@core/i18n';
import {useOpenTab} from '@core/navigation';
import {detectLanguage, getDirectionFrom} from '@core/text';

import {
  isEntry,
  searchDictionary,
  type SearchIndex,
} from '../logic/searchDictionary';
import {EntryRow} from './EntryRow';
import {PhraseRow} from './PhraseRow';

interface SearchResultsProps {
  searchIndex: SearchIndex;
  query: string;
}

export function SearchResults({
  searchIndex,
  query,
}: SearchResultsProps): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const direction = useDefaultDirection();
  const results = useMemo(
    () => searchDictionary(searchIndex, query),
    [searchIndex, query],
  );
  const queryLanguage = detectLanguage(query);

  return (
    <FlatList
      // A new list starts at the top, where the best match is.
      key={query}
      contentContainerStyle={listContentStyle}
      data={results}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={result =>
        `${isEntry(result) ? 'entry' : 'phrase'}-${result.id}`
      }
      renderItem={({item: result, index}) => (
        <CardSegment index={index} count={results.length}>
          {isEntry(result) ? (
            <EntryRow entry={result} query={query} />
          ) : (
            <PhraseRow phrase={result} direction={direction} />
          )}
        </CardSegment>
      )}
      windowSize={5}
      ListEmptyComponent={
        <StatusView
          illustration="magnifying-glass-tilted-left"
          title={t('dictionary.noResultsTitle')}
          message={t('dictionary.noResultsHint')}
          action={
            queryLanguage && {
              icon: 'translate',
              label: t('dictionary.noResultsAction'),
              onPress: () =>
                openTab('Translate', {
                  text: query,
                  direction: getDirectionFrom(queryLanguage),
                }),
            }
          }
        />
      }
    />
  );
}
