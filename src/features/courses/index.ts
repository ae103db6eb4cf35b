export {CourseStars} from './components/CourseStars';
export {CourseUnavailable} from './components/CourseUnavailable';
export {SentenceTexts} from './components/SentenceTexts';
export {StarRow} from './components/StarRow';
export {TeachingPointCard} from './components/TeachingPointCard';
export {type LoadedUnit, UnitLoader} from './components/UnitLoader';
export {WordPicture} from './components/WordPicture';
export {getCatalogueStore} from './logic/catalogueStore';
export {selectWords} from './logic/courseContent';
export {getLatestUnitStore} from './logic/latestUnitStore';
export {
  loadCourse,
  type LoadedCourse,
  STARTER_COURSE,
} from './logic/loadCourse';
export {useClearedPredicate} from './logic/useCourseProgress';
export {getVideoProgressStore} from './logic/videoProgressStore';
export {CourseScreen} from './screens/CourseScreen';
export {DialogueScreen} from './screens/DialogueScreen';
export {LearnScreen} from './screens/LearnScreen';
export {WordCardScreen} from './screens/WordCardScreen';
export {WordListScreen} from './screens/WordListScreen';
