import {readdirSync, readFileSync} from 'node:fs';

import {STARTER_COURSE} from '@features/courses';
import {
  convertCourseWord,
  convertDictionaryEntry,
  QUESTION_TYPES,
  type QuizPlan,
  type QuizWord,
} from '@features/quiz';
import {loadDictionary} from '@core/dictionary';

const COURSE_DIRECTORY = 'server/content/courses';
const UNIT_FILE = /\d+-.+\.toml$/;
const WORD_LINE = /zh = "(.+?)", lao = "(.+?)"(?:.*illustration = "(.+?)")?/g;

export const STARTER_WORDS = STARTER_COURSE.manifest.words.map(word =>
  convertCourseWord(word),
);

export const FULL_AVAILABILITY = {canSpeak: true, inaudibleTexts: []};

export function createPlan(overrides: Partial<QuizPlan> = {}): QuizPlan {
  return {
    words: STARTER_WORDS.slice(0, 6),
    distractors: STARTER_WORDS,
    questionTypes: QUESTION_TYPES,
    questionCount: 10,
    subject: {type: 'level', refId: 'level'},
    ...overrides,
  };
}

/** Returns the words of each unit in the server's course files. */
export async function readCourseUnits(): Promise<QuizWord[][]> {
  const {entries} = await loadDictionary();
  return readdirSync(COURSE_DIRECTORY, {encoding: 'utf8', recursive: true})
    .filter(path => UNIT_FILE.test(path))
    .map(path => readFileSync(`${COURSE_DIRECTORY}/${path}`, 'utf8'))
    .map(text =>
      Array.from(text.matchAll(WORD_LINE), ([, zh, lao, illustration]) => ({
        ...convertDictionaryEntry(
          entries.find(entry => entry.zh === zh && entry.lao === lao),
        ),
        illustration,
      })),
    );
}
