export {Quiz, type QuizResultProps} from './components/Quiz';
export {ResultView} from './components/ResultView';
export {QUESTION_TYPES} from './logic/generateQuestions';
export type {QuizPlan} from './logic/question';
export {
  convertCourseWord,
  convertDictionaryEntry,
  type QuizWord,
} from './logic/quizWord';
export {shuffleItems, sortByKey} from './logic/random';
