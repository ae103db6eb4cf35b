import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, Skeleton, StatusView, TopBar} from '@ui/components';
import {radius} from '@ui/theme';
import {useDictionary} from '@core/dictionary';
import {type RootScreenProps, useOpenTab} from '@core/navigation';

import {EntryDetails} from '../components/EntryDetails';
import {useRecentLookups} from '../logic/recentLookupsStore';

export function DictionaryEntryScreen({
  route,
}: RootScreenProps<'DictionaryEntry'>): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const dictionary = useDictionary();
  const addLookup = useRecentLookups(state => state.addLookup);
  const {entryId} = route.params;
  const entry = dictionary?.getEntry(entryId);

  useEffect(() => addLookup(entryId), [addLookup, entryId]);

  return (
    <Screen header={<TopBar title={t('dictionary.title')} />}>
      {!dictionary && <Skeleton height={220} borderRadius={radius.card} />}
      {dictionary && entry && (
        <EntryDetails dictionary={dictionary} entry={entry} />
      )}
      {dictionary && !entry && (
        <StatusView
          illustration="magnifying-glass-tilted-left"
          title={t('dictionary.entryMissing')}
          action={{
            icon: 'dictionary',
            label: t('favourites.openDictionary'),
            onPress: () => openTab('Dictionary'),
          }}
        />
      )}
    </Screen>
  );
}
