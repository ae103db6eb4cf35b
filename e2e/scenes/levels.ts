import {expect, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {QuestionType} from '../../src/core/api';
import {openCourse} from '../support/courses';
import {openLevel, openPractice, overrideQuestionType} from '../support/levels';
import {holdTalkButton} from '../support/microphone';
import type {QuizPage} from '../support/QuizPage';
import type {Scene} from '../support/scene';

/** Spread over the courses, so that the scenes hold both short and long words. */
const COURSE_IDS_BY_TYPE: Record<QuestionType, string> = {
  listenPick: 'travel',
  match: 'business',
  memory: 'worksite',
  repeat: 'travel',
  spell: 'travel',
  handwrite: 'pronunciation',
};

function createLevelScene(
  name: string,
  type: QuestionType,
  playLevel: (quiz: QuizPage, page: Page, t: TFunction) => Promise<unknown>,
): Scene {
  const courseId = COURSE_IDS_BY_TYPE[type];
  return {
    name: `level-${name.toLowerCase()}`,
    records: {hasSeenLaoVoiceNotice: true},
    async enterState(page, t) {
      await overrideQuestionType(page, courseId, type);
      await openCourse(page, t, courseId);
      await playLevel(await openLevel(page, t, courseId), page, t);
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
    },
  };
}

function createFeedbackScene(type: QuestionType, isCorrect: boolean) {
  return createLevelScene(
    `${type}-${isCorrect ? 'correct' : 'wrong'}`,
    type,
    quiz => quiz.answerQuestion(isCorrect),
  );
}

export const LEVEL_SCENES: Scene[] = [
  createLevelScene('introduction', 'listenPick', quiz =>
    quiz.getButton('quiz.gotIt').waitFor(),
  ),
  createLevelScene('introduction-consonant', 'handwrite', quiz =>
    quiz.getButton('quiz.gotIt').waitFor(),
  ),
  ...(['listenPick', 'repeat', 'spell', 'handwrite'] as const).map(type =>
    createLevelScene(type, type, quiz => quiz.waitForQuestion()),
  ),
  createLevelScene('match', 'match', async (quiz, page) => {
    await quiz.waitForQuestion();
    await page.getByTestId('match-lao').first().click();
  }),
  createLevelScene('memory', 'memory', async quiz => {
    await quiz.waitForQuestion();
    await quiz.flipCard(1);
  }),
  ...(['listenPick', 'repeat', 'memory'] as const).map(type =>
    createFeedbackScene(type, true),
  ),
  ...(['listenPick', 'repeat', 'match', 'spell', 'handwrite'] as const).map(
    type => createFeedbackScene(type, false),
  ),
  createLevelScene('repeat-recording', 'repeat', async (quiz, page) => {
    await quiz.waitForQuestion();
    await holdTalkButton(page, page.getByTestId('talk-button'));
  }),
  createLevelScene('repeat-silence', 'repeat', async (quiz, page, t) => {
    await quiz.waitForQuestion();
    await holdTalkButton(page, page.getByTestId('talk-button'));
    await page.getByRole('timer').filter({hasNotText: '0:00'}).waitFor();
    await page.mouse.up();
    await page.getByText(t('quiz.noSpeech')).waitFor();
  }),
  createLevelScene('leave', 'listenPick', async quiz => {
    await quiz.waitForQuestion();
    await quiz.getButton('common.close').click();
    await quiz.getButton('quiz.stay').waitFor();
  }),
  createLevelScene('result-cleared', 'listenPick', quiz => quiz.finishQuiz(1)),
  createLevelScene('result-failed', 'listenPick', quiz => quiz.finishQuiz(5)),
  {
    name: 'practice-loading',
    query: 'api=timeout',
    records: {
      latestUnit: {
        courseId: 'medical',
        unitId: 'medical-body',
        order: 1,
        title: {zh: '身体', en: 'The body', lo: 'ຮ່າງກາຍ'},
      },
    },
    async enterState(page, t) {
      await openPractice(page, t);
      await page.getByTestId('quiz-loading').waitFor();
    },
  },
  {
    name: 'practice-result',
    query: 'api=500',
    async enterState(page, t) {
      await (await openPractice(page, t)).finishQuiz();
    },
  },
];
