import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CardList, SectionTitle, Tag} from '@ui/components';
import {spacing} from '@ui/theme';

import {isPassingScore} from '../logic/pronunciation';
import type {WeakWord} from '../logic/quizResult';
import {Gloss} from './Gloss';
import {PromptRow} from './PromptRow';

export function WeakWordList({
  weakWords,
}: {
  weakWords: WeakWord[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle>{t('progress.weakWords')}</SectionTitle>
      <CardList>
        {weakWords.map(({word, pronScore}) => (
          <PromptRow key={word.id} text={word} pictureWord={word}>
            <View style={styles.content} testID="weak-word">
              <View style={styles.gloss}>
                <Gloss text={word} />
              </View>
              {pronScore !== undefined && !isPassingScore(pronScore) && (
                <Tag
                  label={t('quiz.pronunciationScore', {score: pronScore})}
                  tone="danger"
                  style={styles.score}
                />
              )}
            </View>
          </PromptRow>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  gloss: {flexGrow: 1, maxWidth: '100%'},
  score: {alignSelf: 'center'},
});
