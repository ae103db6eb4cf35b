import {applyAnswer, isDue, isWeak} from '../logic/wordStats';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');

function applyAnswers(...answers) {
  return answers.reduce(
    (stat, answer) => applyAnswer(stat, {wordId: 'word', ...answer}, NOW_MS),
    undefined,
  );
}

const CORRECT = {isCorrect: true};
const WRONG = {isCorrect: false};

it.each([
  [1, 1],
  [2, 2],
  [3, 4],
  [7, 60],
  [8, 60],
])(
  'after %i correct answers has an interval of %i days',
  (answerCount, expectedDays) => {
    expect(applyAnswers(...Array(answerCount).fill(CORRECT)).intervalDays).toBe(
      expectedDays,
    );
  },
);

it('resets the interval on a wrong answer', () => {
  expect(applyAnswers(CORRECT, CORRECT, CORRECT, WRONG).intervalDays).toBe(1);
});

it('is due one interval from now', () => {
  expect(applyAnswers(CORRECT, CORRECT).dueAt).toBe('2027-01-03T00:00:00.000Z');
});

it.each([
  ['2027-01-01T23:59', false],
  ['2027-01-02T00:00', true],
])(
  'after an answer at 20:00 on 1 January, isDue at %s is %s',
  (localTime, expected) => {
    const stat = applyAnswer(
      undefined,
      {wordId: 'word', ...CORRECT},
      Date.parse('2027-01-01T20:00'),
    );

    expect(isDue(stat, Date.parse(localTime))).toBe(expected);
  },
);

it('stays weak until a low pronunciation score is replaced', () => {
  expect(
    isWeak(applyAnswers({...WRONG, pronScore: 45}, CORRECT, CORRECT)),
  ).toBe(true);
});
