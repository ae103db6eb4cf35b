export {CourseUnavailable} from './components/CourseUnavailable';
export {Star, StarRow} from './components/StarRow';
export {getCatalogueStore} from './logic/catalogueStore';
export {
  createExampleUtterance,
  createWordUtterance,
  selectWords,
} from './logic/courseContent';
export {getLatestUnitStore, useLatestUnit} from './logic/latestUnitStore';
export {
  loadCourse,
  type LoadedCourse,
  STARTER_COURSE,
} from './logic/loadCourse';
export {useCourse} from './logic/useCourse';
