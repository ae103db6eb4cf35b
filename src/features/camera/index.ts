export {CameraScreen} from './screens/CameraScreen';
export {SavedPhotoScreen} from './screens/SavedPhotoScreen';
