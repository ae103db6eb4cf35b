export {LevelMeter} from './components/LevelMeter';
export {RecordingFailureNotice} from './components/RecordingFailureNotice';
export {TalkButton} from './components/TalkButton';
export {getMicrophoneStore, useMicrophone} from './logic/microphoneStore';
export {recognizeClip, type RecordedClip} from './logic/recordClip';
export {type Recording, useRecording} from './logic/useRecording';
