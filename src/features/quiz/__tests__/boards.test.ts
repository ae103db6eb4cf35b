import {connectCards, tapCard} from '../logic/matchBoard';
import {findCardAt, findConnector} from '../logic/matchGeometry';
import {flipCard, INITIAL_MEMORY_BOARD} from '../logic/memoryBoard';
import {INITIAL_BOARD} from '../logic/question';

function createPair(id: string) {
  const word = {id};
  return {word, lao: {word, side: 'lao'}, meaning: {word, side: 'meaning'}};
}

const [fish, rice, water] = ['fish', 'rice', 'water'].map(createPair);

describe('match', () => {
  const tapCards = (...cards) => cards.reduce(tapCard, INITIAL_BOARD);

  it('matches a pair tapped from either column', () => {
    expect(tapCards(fish.lao, fish.meaning, rice.meaning, rice.lao)).toEqual({
      ...INITIAL_BOARD,
      matchedWordIds: ['fish', 'rice'],
    });
  });

  it('counts a wrong pair against its Lao word', () => {
    expect(tapCards(rice.meaning, fish.lao)).toMatchObject({
      matchedWordIds: [],
      mistakenWordIds: ['fish'],
    });
  });

  it('moves the selection within a column without a mistake', () => {
    expect(tapCards(fish.lao, rice.lao)).toEqual({
      ...INITIAL_BOARD,
      selectedCard: rice.lao,
    });
  });

  it('deselects a card that is tapped again', () => {
    expect(tapCards(fish.lao, fish.lao)).toEqual(INITIAL_BOARD);
  });

  it('ignores a line to a matched card', () => {
    const board = tapCards(fish.lao, fish.meaning);

    expect(connectCards(board, rice.lao, fish.meaning)).toBe(board);
  });
});

describe('match geometry', () => {
  const geometry = {
    question: {words: [fish.word, rice.word], meanings: [rice.word, fish.word]},
    rowsByIndex: [0, 110].map(y => ({x: 0, y, width: 300, height: 100})),
    columnGap: 60,
  };

  it('finds the card under a point', () => {
    expect(findCardAt(geometry, {x: 200, y: 150})).toEqual(fish.meaning);
  });

  it('finds no card between two rows', () => {
    expect(findCardAt(geometry, {x: 200, y: 105})).toBeUndefined();
  });

  it('puts a connector on the middle of the inner edge', () => {
    expect(findConnector(geometry, fish.meaning)).toEqual({x: 180, y: 160});
  });
});

describe('memory', () => {
  const flipCards = (...cards) => cards.reduce(flipCard, INITIAL_MEMORY_BOARD);

  it('matches a word with its meaning', () => {
    expect(flipCards(fish.lao, fish.meaning).matchedWordIds).toEqual(['fish']);
  });

  it('does not match a card with itself', () => {
    expect(flipCards(fish.lao, fish.lao).matchedWordIds).toEqual([]);
  });

  it('hides a wrong pair when a third card is flipped', () => {
    expect(flipCards(fish.lao, rice.lao, water.lao)).toMatchObject({
      wrongPair: [],
      selectedCard: water.lao,
    });
  });

  it('does not count a card seen for the first time as a mistake', () => {
    expect(
      flipCards(fish.lao, rice.lao, fish.meaning, water.lao).mistakenWordIds,
    ).toEqual([]);
  });

  it('does not count a mistake while the right card is unseen', () => {
    expect(
      flipCards(fish.lao, rice.lao, water.meaning, rice.lao).mistakenWordIds,
    ).toEqual([]);
  });

  it('counts a mistake for choosing the wrong one of two seen cards', () => {
    expect(
      flipCards(fish.lao, rice.lao, fish.meaning, rice.lao).mistakenWordIds,
    ).toEqual(['fish']);
  });
});
