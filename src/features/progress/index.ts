export {GoalCard} from './components/GoalCard';
export {GoalMenuRow} from './components/GoalMenuRow';
export {MinutesChart} from './components/MinutesChart';
export {ReminderOffer} from './components/ReminderOffer';
export {StreakBadge} from './components/StreakBadge';
export {StreakCard} from './components/StreakCard';
export {StudyCalendar} from './components/StudyCalendar';
export {getGoalStore, useGoal} from './logic/goalStore';
export {
  calculateStarCount,
  getLevelResultsStore,
  STAR_THRESHOLDS,
  useLevelResults,
} from './logic/levelResultsStore';
export {countWholeMinutes} from './logic/studyDays';
export {
  getStudyStore,
  type StudyEvent,
  type StudySubject,
  useStudy,
} from './logic/studyStore';
export {useDueWordCount} from './logic/useDueWordCount';
export {useReminderSchedule} from './logic/useReminderSchedule';
export {useStudyTimer} from './logic/useStudyTimer';
export {useStreak, useTodayProgress} from './logic/useToday';
export {
  isDue,
  isWeak,
  MIN_PRONUNCIATION_SCORE,
  type WordAnswer,
  type WordStat,
} from './logic/wordStats';
export {getWordStatsStore, useWordStats} from './logic/wordStatsStore';
export {DailyGoalScreen} from './screens/DailyGoalScreen';
