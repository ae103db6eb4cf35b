import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {Text} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';

import {BoardCardView} from '../components/BoardCardView';
import type {ChoiceStatus} from '../components/ChoiceCard';
import {type Connector, MatchLines} from '../components/MatchLines';
import {StepLayout} from '../components/StepLayout';
import {connectCards, isSameCard, tapCard} from '../logic/matchBoard';
import {
  findCardAt,
  findConnector,
  type MatchGeometry,
  type Point,
} from '../logic/matchGeometry';
import {
  type Board,
  type BoardCard,
  INITIAL_BOARD,
  type Question,
} from '../logic/question';
import {useBoard} from '../logic/useBoard';
import {useLineDrag} from '../logic/useLineDrag';
import type {QuestionProps} from './questionProps';

const COLUMN_GAPS = {regular: 64, narrow: 32};

function listRows({words, meanings}: Question<'match'>): BoardCard[][] {
  return words.map((word, index) => [
    {word, side: 'lao'},
    {word: meanings[index]!, side: 'meaning'},
  ]);
}

function getCardStatus(board: Board, card: BoardCard): ChoiceStatus {
  if (board.matchedWordIds.includes(card.word.id)) {
    return 'correct';
  }
  if (isSameCard(card, board.selectedCard)) {
    return 'selected';
  }
  return board.wrongPair.some(other => isSameCard(card, other))
    ? 'wrong'
    : 'idle';
}

function listConnectors(
  board: Board,
  geometry: MatchGeometry,
  dragPoint?: Point,
): Connector[] {
  const wrongMeaning = board.wrongPair.find(({side}) => side === 'meaning');
  return listRows(geometry.question)
    .flat()
    .flatMap(card => {
      const point = findConnector(geometry, card);
      const status = getCardStatus(board, card);
      const lineEnds: Partial<Record<ChoiceStatus, Point>> = {
        selected: dragPoint,
        correct: findConnector(geometry, {...card, side: 'meaning'}),
        wrong: wrongMeaning && findConnector(geometry, wrongMeaning),
      };
      return point ? {point, status, lineEnd: lineEnds[status]} : [];
    });
}

export function MatchQuestion({
  question,
  outcome,
  onAnswer,
}: QuestionProps<'match'>): ReactElement {
  const {t} = useTranslation();
  const columnGap = COLUMN_GAPS[useIsSingleColumn() ? 'narrow' : 'regular'];
  const [board, applyMove] = useBoard(INITIAL_BOARD, question.words, onAnswer);
  const [rowsByIndex, setRowsByIndex] = useState<MatchGeometry['rowsByIndex']>(
    {},
  );
  const geometry = {question, rowsByIndex, columnGap};

  const {gesture, line} = useLineDrag({
    findCard: point => findCardAt(geometry, point),
    onConnect: (startCard, endCard) =>
      applyMove(connectCards(board, startCard, endCard), startCard),
  });
  const shownBoard = line
    ? {...board, selectedCard: line.startCard, wrongPair: []}
    : board;

  return (
    <StepLayout title={t('quiz.prompt_match')}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.board}>
          {listRows(question).map((cards, index) => (
            <View
              key={index}
              onLayout={({nativeEvent: {layout}}) =>
                setRowsByIndex(rows => ({...rows, [index]: layout}))
              }
              style={[styles.row, {columnGap}]}
            >
              {cards.map(card => (
                <View key={card.side} style={styles.cell}>
                  <BoardCardView
                    card={card}
                    columnGap={columnGap}
                    onPress={() => applyMove(tapCard(board, card), card)}
                    status={getCardStatus(shownBoard, card)}
                    testID={`match-${card.side}`}
                  />
                </View>
              ))}
            </View>
          ))}
          <MatchLines
            connectors={listConnectors(shownBoard, geometry, line?.end)}
          />
        </View>
      </GestureDetector>
      {!outcome && (
        <Text variant="caption" color="textMuted" align="center">
          {t('quiz.matchHint')}
        </Text>
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  board: {gap: spacing.md},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
