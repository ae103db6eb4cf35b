export {PlayButton} from './components/PlayButton';
export {SpokenPairRow} from './components/SpokenPairRow';
export {VoiceTag} from './components/VoiceTag';
export {getAudioStore, useAudio} from './logic/audioStore';
export {findLocalClip, loadClip, reconcilePinnedClips} from './logic/clipCache';
export {useAudioNotices} from './logic/useAudioNotices';
export {usePlaybackControl} from './logic/usePlayback';
export {type Clip, createLaoUtterance, type Utterance} from './logic/utterance';
