import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {CardSegment, listContentStyle, Screen, TopBar} from '@ui/components';
import {useIsSingleColumn} from '@ui/theme';
import {useDictionary} from '@core/dictionary';
import {useDefaultDirection} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';

import {PhraseRow} from '../components/PhraseRow';
import {TopicSummary} from '../components/TopicSummary';

export function PhraseTopicScreen({
  route,
}: RootScreenProps<'PhraseTopic'>): ReactElement {
  const {t} = useTranslation();
  const direction = useDefaultDirection();
  const isSingleColumn = useIsSingleColumn();
  const {topic} = route.params;
  const phrases = useDictionary()?.getTopicPhrases(topic) ?? [];
  return (
    <Screen
      isScrollable={false}
      header={<TopBar title={t(`dictionary.topic_${topic}`)} />}
    >
      <FlatList
        contentContainerStyle={listContentStyle}
        data={phrases}
        // In large text the summary would fill the screen.
        ListHeaderComponent={
          isSingleColumn ? null : (
            <TopicSummary topic={topic} phraseCount={phrases.length} />
          )
        }
        renderItem={({item: phrase, index}) => (
          <CardSegment index={index} count={phrases.length}>
            <PhraseRow phrase={phrase} direction={direction} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
