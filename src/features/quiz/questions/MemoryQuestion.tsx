import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Text} from '@ui/components';

import type {ChoiceStatus} from '../components/ChoiceCard';
import {MEMORY_CARD_GAP, MemoryCard} from '../components/MemoryCard';
import {StepLayout} from '../components/StepLayout';
import {
  flipCard,
  INITIAL_MEMORY_BOARD,
  type MemoryBoard,
} from '../logic/memoryBoard';
import type {BoardCard} from '../logic/question';
import {useBoard} from '../logic/useBoard';
import type {QuestionProps} from './questionProps';

function getCardStatus(board: MemoryBoard, card: BoardCard): ChoiceStatus {
  if (board.matchedWordIds.includes(card.word.id)) {
    return 'correct';
  }
  if (board.wrongPair.includes(card)) {
    return board.isLastFlipMistaken ? 'wrong' : 'idle';
  }
  return card === board.selectedCard ? 'selected' : 'faceDown';
}

export function MemoryQuestion({
  question,
  outcome,
  onAnswer,
}: QuestionProps<'memory'>): ReactElement {
  const {t} = useTranslation();
  const {words, cards} = question;
  const [board, applyMove] = useBoard(INITIAL_MEMORY_BOARD, words, onAnswer);
  return (
    <StepLayout title={t('quiz.prompt_memory')}>
      <View style={styles.board}>
        {cards.map((card, index) => (
          <MemoryCard
            key={index}
            card={card}
            cardNumber={index + 1}
            status={getCardStatus(board, card)}
            onFlip={() => applyMove(flipCard(board, card), card)}
          />
        ))}
      </View>
      {!outcome && (
        <Text variant="caption" color="textMuted" align="center">
          {t('quiz.memoryHint')}
        </Text>
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  board: {flexDirection: 'row', flexWrap: 'wrap', gap: MEMORY_CARD_GAP},
});
