export {
  type DownloadedCourse,
  findPackageClip,
  loadDownloadedCourse,
  loadDownloadedCourses,
} from './logic/downloadedCourse';
export {getDownloadsStore, useDownloads} from './logic/downloadsStore';
