import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LinkTile, SectionTitle, TileGrid} from '@ui/components';
import {type Dictionary, PHRASE_TOPICS} from '@core/dictionary';

import {TOPIC_ARTWORK} from './topicArtwork';

export function Phrasebook({
  dictionary,
}: {
  dictionary: Dictionary;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('dictionary.phrasebook')}</SectionTitle>
      <TileGrid>
        {PHRASE_TOPICS.map(topic => {
          const [illustration, background] = TOPIC_ARTWORK[topic];
          return (
            <LinkTile
              key={topic}
              illustration={illustration}
              illustrationBackground={background}
              title={t(`dictionary.topic_${topic}`)}
              caption={t('dictionary.phraseCount', {
                count: dictionary.getTopicPhrases(topic).length,
              })}
              onPress={() => navigation.navigate('PhraseTopic', {topic})}
            />
          );
        })}
      </TileGrid>
    </>
  );
}
