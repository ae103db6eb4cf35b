import {z} from 'zod';

import type {UiLanguage} from '@core/i18n';

import type {components} from './generated/schema';

type Schemas = components['schemas'];

export type Caption = Schemas['Caption'];
export type Course = Schemas['Course'];
export type CourseCategory = Schemas['CourseCategory'];
export type CourseManifest = Schemas['CourseManifest'];
export type CourseSummary = Schemas['CourseSummary'];
export type Level = Schemas['Level'];
export type QuestionType = Schemas['QuestionType'];
export type Sentence = Schemas['Sentence'];
/** A word, example or dialogue line with its clip. */
export type SpokenSentence = Schemas['DialogueLine'];
export type TeachingPoint = Schemas['TeachingPoint'];
export type Unit = Schemas['Unit'];
export type Video = Schemas['Video'];
export type Word = Schemas['Word'];

/** Validates a catalogue entry that was stored on the device. */
export const courseSchema: z.ZodType<Course> = z.object({
  id: z.string(),
  category: z.enum(['travel', 'business', 'medical', 'pronunciation']),
  titleZh: z.string(),
  titleEn: z.string(),
  titleLo: z.string(),
  descriptionZh: z.string(),
  descriptionEn: z.string(),
  descriptionLo: z.string(),
  illustration: z.string(),
  unitIds: z.array(z.string()),
  levelIds: z.array(z.string()),
  wordCount: z.int(),
  levelCount: z.int(),
  status: z.enum(['preparing', 'ready']),
  version: z.int(),
  packageUrl: z.string().nullable(),
  packageBytes: z.int(),
  packageSha256: z.string().nullable(),
});

export function getTitles({
  titleZh,
  titleEn,
  titleLo,
}: CourseSummary | Unit): Record<UiLanguage, string> {
  return {zh: titleZh, en: titleEn, lo: titleLo};
}

export function getExample(word: Word): SpokenSentence {
  return {
    lao: word.exampleLao,
    roman: word.exampleRoman,
    zh: word.exampleZh,
    en: word.exampleEn,
    audioUrl: word.exampleAudioUrl,
    voice: word.exampleVoice,
  };
}

/** Lists the dialogue lines, then the examples, then the words. */
export function listSpokenSentences({
  units,
  words,
}: CourseManifest): SpokenSentence[] {
  return [
    ...units.flatMap(unit => unit.dialogue),
    ...words.map(getExample),
    ...words,
  ];
}
