import {
  gradeSpeech,
  scorePronunciation,
  scoreSegment,
} from '../logic/pronunciation';

it.each([
  ['the same text', 'ຂອບໃຈ', 100],
  ['one different letter of five', 'ຂອບໃດ', 80],
  ['two missing letters of five', 'ຂອບ', 60],
  ['an unrelated word', 'ມາ', 0],
  ['unidentified speech', '', 0],
])('scores %s', (_, recognizedText, expected) => {
  expect(scorePronunciation('ຂອບໃຈ', recognizedText)).toBe(expected);
});

it('ignores spaces, punctuation and spelling variants', () => {
  expect(scorePronunciation('ສະບາຍດີ, ໝູ່!', 'ສະບາຍດີ ຫມູ່')).toBe(100);
});

it('scores each word of a sentence by its own part of the speech', () => {
  const scores = ['ຂ້ອຍ', 'ມັກ', 'ປາ'].map(word => scoreSegment(word, 'ຂ້ອຍຊື້ປາ'));

  expect(scores).toEqual([100, 0, 100]);
});

it.each([
  [60, 'ຂອບ', true],
  [40, 'ຂອ', false],
])('grades a word that scores %i', (pronScore, recognizedText, isCorrect) => {
  const word = {id: 'thanks', lao: 'ຂອບໃຈ'};

  expect(gradeSpeech({target: word, words: [word]}, recognizedText)).toEqual({
    isCorrect,
    wordAnswers: [{wordId: 'thanks', isCorrect, pronScore}],
  });
});

it('marks a missed word as weak in a sentence that passes', () => {
  const question = {target: {lao: 'ຂ້ອຍມັກປາ'}, words: [{id: 'like', lao: 'ມັກ'}]};

  expect(gradeSpeech(question, 'ຂ້ອຍຊື້ປາ')).toEqual({
    isCorrect: true,
    wordAnswers: [{wordId: 'like', isCorrect: false, pronScore: 0}],
  });
});
