import {type Board, type BoardCard, INITIAL_BOARD} from './question';

export interface MemoryBoard extends Board {
  seenCards: BoardCard[];
  isLastFlipMistaken: boolean;
}

export const INITIAL_MEMORY_BOARD: MemoryBoard = {
  ...INITIAL_BOARD,
  seenCards: [],
  isLastFlipMistaken: false,
};

/**
 * Turns `card` face up. A wrong second card is a mistake only if the player has seen both it and
 * the right card; any other flip explores the board.
 */
export function flipCard(board: MemoryBoard, card: BoardCard): MemoryBoard {
  const {selectedCard, seenCards, matchedWordIds, mistakenWordIds} = board;
  const nextBoard = {
    ...INITIAL_MEMORY_BOARD,
    matchedWordIds,
    mistakenWordIds,
    seenCards: [...seenCards, card],
  };
  if (!selectedCard || selectedCard === card) {
    return {...nextBoard, selectedCard: card};
  }
  const {word} = selectedCard;
  if (word === card.word) {
    return {...nextBoard, matchedWordIds: [...matchedWordIds, word.id]};
  }
  const isMistake =
    seenCards.includes(card) &&
    seenCards.some(seen => seen.word === word && seen !== selectedCard);
  return {
    ...nextBoard,
    wrongPair: [selectedCard, card],
    isLastFlipMistaken: isMistake,
    mistakenWordIds: isMistake
      ? [...mistakenWordIds, word.id]
      : mistakenWordIds,
  };
}
