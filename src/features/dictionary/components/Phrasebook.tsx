import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type IllustrationName,
  LinkTile,
  SectionTitle,
  TileGrid,
} from '@ui/components';
import type {ColorName} from '@ui/theme';
import {
  type Dictionary,
  PHRASE_TOPICS,
  type PhraseTopic,
} from '@core/dictionary';

const TOPIC_ARTWORK: Record<PhraseTopic, [IllustrationName, ColorName]> = {
  emergency: ['police-car-light', 'dangerSoft'],
  basics: ['waving-hand', 'primarySoft'],
  shopping: ['shopping-bags', 'accentSoft'],
  food: ['steaming-bowl', 'successSoft'],
  transport: ['auto-rickshaw', 'primarySoft'],
  hotel: ['bed', 'accentSoft'],
  medical: ['pill', 'successSoft'],
  border: ['passport-control', 'primarySoft'],
  work: ['construction-worker', 'primarySoft'],
  safety: ['safety-vest', 'accentSoft'],
  business: ['handshake', 'successSoft'],
  services: ['credit-card', 'primarySoft'],
  social: ['clinking-beer-mugs', 'dangerSoft'],
  daily: ['house-with-garden', 'accentSoft'],
  signs: ['placard', 'successSoft'],
};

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
