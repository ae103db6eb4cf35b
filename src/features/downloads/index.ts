export {DownloadBadge} from './components/DownloadBadge';
export {DownloadCard} from './components/DownloadCard';
export {DownloadsMenuRow} from './components/DownloadsMenuRow';
export {
  loadDownloadedCourse,
  loadDownloadedCourses,
} from './logic/downloadedCourse';
export {getDownloadsStore, useDownloads} from './logic/downloadsStore';
export {DownloadsScreen} from './screens/DownloadsScreen';
