import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {CardSegment, listContentStyle, StatusView} from '@ui/components';
import {useOpenTab} from '@core/navigation';

import {useHistory} from '../logic/historyStore';
import {HistoryRow} from './HistoryRow';

export function TranslationHistoryList(): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const {translationIds, readTranslation} = useHistory(state => state);
  return (
    <FlatList
      contentContainerStyle={listContentStyle}
      data={translationIds}
      keyExtractor={id => id}
      renderItem={({item: id, index}) => {
        const translation = readTranslation(id);
        return translation ? (
          <CardSegment index={index} count={translationIds.length}>
            <HistoryRow translation={translation} />
          </CardSegment>
        ) : null;
      }}
      ListEmptyComponent={
        <StatusView
          illustration="scroll"
          illustrationBackground="primarySoft"
          title={t('history.emptyTitle')}
          message={t('history.emptyHint')}
          action={{
            icon: 'translate',
            label: t('history.emptyAction'),
            onPress: () => openTab('Translate'),
          }}
        />
      }
    />
  );
}
