import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {CardSegment, listContentStyle, Screen, TopBar} from '@ui/components';
import {useDictionary} from '@core/dictionary';
import {useDefaultDirection} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';

import {PhraseRow} from '../components/PhraseRow';

export function PhraseTopicScreen({
  route,
}: RootScreenProps<'PhraseTopic'>): ReactElement {
  const {t} = useTranslation();
  const direction = useDefaultDirection();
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
        renderItem={({item: phrase, index}) => (
          <CardSegment index={index} count={phrases.length}>
            <PhraseRow phrase={phrase} direction={direction} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
