import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CategoryTile, HeroCard, Text} from '@ui/components';
import {depth, spacing} from '@ui/theme';
import type {PhraseTopic} from '@core/dictionary';

import {TOPIC_ARTWORK} from './topicArtwork';

interface TopicSummaryProps {
  topic: PhraseTopic;
  phraseCount: number;
}

export function TopicSummary({
  topic,
  phraseCount,
}: TopicSummaryProps): ReactElement {
  const {t} = useTranslation();
  const [illustration, background] = TOPIC_ARTWORK[topic];
  return (
    <HeroCard style={styles.card}>
      <CategoryTile
        name={illustration}
        size={54}
        backgroundColor={background}
      />
      <View style={styles.texts}>
        <Text variant="subheading" color="onHero">
          {t('dictionary.phraseCount', {count: phraseCount})}
        </Text>
        <Text variant="caption" color="onHero">
          {t('dictionary.topicHint')}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.md + depth.button,
  },
  texts: {flex: 1},
});
