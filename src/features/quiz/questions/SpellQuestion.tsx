import type {TFunction} from 'i18next';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button, Card, Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {LetterTile, type TileStatus} from '../components/LetterTile';
import {PromptRow} from '../components/PromptRow';
import {SpellingField} from '../components/SpellingField';
import {StepLayout} from '../components/StepLayout';
import {gradeWord, type Outcome} from '../logic/question';
import {checkSpelling, type SpellingCheck} from '../logic/spelling';
import {useMeaning} from '../logic/useMeaning';
import {useAutoplay} from '../logic/useQuizAudio';
import type {QuestionProps} from './questionProps';

function explainMistake(
  t: TFunction,
  {missingLetters, extraLetters}: SpellingCheck,
): Pick<Outcome, 'explanation' | 'explainedLetters'> {
  if (missingLetters.length > 0) {
    return {
      explanation: t('quiz.missingLetters'),
      explainedLetters: missingLetters,
    };
  }
  return extraLetters.length > 0
    ? {explanation: t('quiz.extraLetters'), explainedLetters: extraLetters}
    : {explanation: t('quiz.wrongOrder')};
}

export function SpellQuestion({
  question,
  outcome,
  onAnswer,
}: QuestionProps<'spell'>): ReactElement {
  const {t} = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const {word, tiles} = question;
  const meaning = useMeaning(word);
  const [usedIndexes, setUsedIndexes] = useState<number[]>([]);
  const [isHintVisible, setIsHintVisible] = useState(false);
  const [hasUsedHint, setHasUsedHint] = useState(false);
  const spelling = usedIndexes.map(index => tiles[index]).join('');
  const check = checkSpelling(word.lao, spelling);
  // A known word may be looked at once, and any other word as often as needed.
  const canShowHint =
    !isHintVisible && !(hasUsedHint && word.familiarity === 'known');
  useAutoplay(word);

  const getTileStatus = (letter: string, index: number): TileStatus => {
    if (usedIndexes.includes(index)) {
      return 'used';
    }
    return outcome && check.missingLetters.includes(letter)
      ? 'missing'
      : 'unused';
  };
  const toggleTile = (index: number): void => {
    setIsHintVisible(false);
    setUsedIndexes(indexes =>
      indexes.includes(index)
        ? indexes.filter(other => other !== index)
        : [...indexes, index],
    );
  };
  const showHint = (): void => {
    setIsHintVisible(true);
    setHasUsedHint(true);
  };
  const submitSpelling = (): void => {
    onAnswer({
      ...gradeWord(word, check.isCorrect),
      ...(!check.isCorrect && explainMistake(t, check)),
    });
  };

  return (
    <StepLayout
      title={t('quiz.prompt_spell')}
      actions={
        !outcome && (
          <Button
            label={t('quiz.check')}
            disabled={!spelling}
            onPress={submitSpelling}
          />
        )
      }
    >
      <Card style={styles.prompt}>
        <PromptRow text={word} pictureWord={word}>
          <Text
            variant={isSingleColumn ? 'subheading' : 'heading'}
            testID="spell-prompt"
          >
            {isHintVisible ? word.lao : meaning}
          </Text>
          <Text color="primary" isPhonetic>
            {word.roman}
          </Text>
        </PromptRow>
      </Card>
      <SpellingField
        spelling={spelling}
        isCorrect={outcome?.isCorrect}
        onDelete={() => setUsedIndexes(indexes => indexes.slice(0, -1))}
      />
      <View style={styles.tiles}>
        {tiles.map((letter, index) => (
          <LetterTile
            key={index}
            letter={letter}
            status={getTileStatus(letter, index)}
            isDisabled={Boolean(outcome)}
            onPress={() => toggleTile(index)}
          />
        ))}
      </View>
      {!outcome && (
        <Button
          icon="lightbulb"
          label={t('quiz.showHint')}
          variant="secondary"
          isCompact
          disabled={!canShowHint}
          onPress={showHint}
          style={styles.hint}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  // Fits the taller Lao line of the hint, so that the tiles stay in position.
  prompt: {
    justifyContent: 'center',
    minHeight: 88,
    paddingVertical: spacing.sm,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  hint: {alignSelf: 'center'},
});
