import type {Board, BoardCard} from './question';

export function isSameCard(
  card: BoardCard,
  other: BoardCard | undefined,
): boolean {
  return card.word === other?.word && card.side === other.side;
}

/** Joins two unmatched cards of opposite columns. A wrong pair counts against its Lao word. */
export function connectCards(
  board: Board,
  first: BoardCard,
  second: BoardCard,
): Board {
  const {matchedWordIds, mistakenWordIds} = board;
  if (
    first.side === second.side ||
    [first, second].some(({word}) => matchedWordIds.includes(word.id))
  ) {
    return board;
  }
  const {id} = first.side === 'lao' ? first.word : second.word;
  return first.word === second.word
    ? {wrongPair: [], matchedWordIds: [...matchedWordIds, id], mistakenWordIds}
    : {
        wrongPair: [first, second],
        matchedWordIds,
        mistakenWordIds: [...mistakenWordIds, id],
      };
}

/** A tap selects a card, deselects it, or joins it to the selected card of the other column. */
export function tapCard(board: Board, card: BoardCard): Board {
  const {selectedCard} = board;
  if (selectedCard && selectedCard.side !== card.side) {
    return connectCards(board, selectedCard, card);
  }
  return {
    ...board,
    wrongPair: [],
    selectedCard: isSameCard(card, selectedCard) ? undefined : card,
  };
}
