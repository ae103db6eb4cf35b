import {useEffect, useRef, useState} from 'react';

import {useIsAppActive} from '@core/hooks';
import {useServices} from '@core/services';

import {getMicrophoneStore, IDLE_MICROPHONE} from './microphoneStore';
import {
  createClip,
  createRecordingSession,
  recordClip,
  type RecordedClip,
  type RecordingOutcome,
  type RecordingSession,
} from './recordClip';

export type RecordingFailure = 'denied' | 'interrupted' | 'unavailable';

export interface RecordingListeners {
  /** Called when the user begins a new attempt, before the permission is known. */
  onAttempt?(): void;
  /** The clip is deleted at the next attempt and on unmount, unless the caller deletes it earlier. */
  onClip(clip: RecordedClip): void;
}

interface RecorderState {
  status: 'idle' | 'starting' | 'recording';
  /** Why the last attempt gave no clip. */
  failure?: RecordingFailure;
}

export interface Recorder extends RecorderState {
  /** Records if `authorizeRecording` resolves to `granted`. Does nothing while the microphone is reserved. */
  startRecording(
    authorizeRecording: () => Promise<'granted' | 'denied' | 'cancelled'>,
  ): Promise<void>;
  finishRecording(): void;
  /** Discards the current recording and clears `failure`. */
  cancelRecording(): void;
}

/** Owns the life cycle of one component's recordings and of their files. */
export function useRecorder(listeners: RecordingListeners): Recorder {
  const services = useServices();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<RecorderState>({status: 'idle'});
  const attemptRef = useRef<{clip: RecordedClip; session: RecordingSession}>(
    undefined,
  );
  const listenersRef = useRef<RecordingListeners>(undefined);

  useEffect(() => {
    listenersRef.current = listeners;
    return () => {
      listenersRef.current = undefined;
    };
  });

  useEffect(() => {
    if (!isAppActive && state.status === 'recording') {
      attemptRef.current?.session.endRecording('interrupted');
    }
  }, [isAppActive, state.status]);

  useEffect(
    () => () => {
      attemptRef.current?.session.endRecording('cancelled');
      attemptRef.current?.clip.deleteFile();
    },
    [],
  );

  const reportOutcome = (
    clip: RecordedClip,
    outcome: RecordingOutcome | 'denied',
  ): void => {
    const hasFailed = outcome !== 'finished' && outcome !== 'cancelled';
    setState({status: 'idle', failure: hasFailed ? outcome : undefined});
    if (outcome === 'finished' && listenersRef.current) {
      listenersRef.current.onClip(clip);
    } else {
      clip.deleteFile();
    }
  };

  return {
    ...state,

    async startRecording(authorizeRecording) {
      const microphone = getMicrophoneStore(services);
      if (microphone.getState().isReserved) {
        return;
      }
      microphone.setState({...IDLE_MICROPHONE, isReserved: true});
      listeners.onAttempt?.();
      attemptRef.current?.clip.deleteFile();
      const clip = createClip(services);
      const session = createRecordingSession();
      attemptRef.current = {clip, session};
      setState({status: 'starting'});

      const outcome = await authorizeRecording()
        .then<RecordingOutcome | 'denied'>(authorization =>
          authorization === 'granted'
            ? recordClip(services, clip, session, () =>
                setState({status: 'recording'}),
              )
            : authorization,
        )
        .catch(() => 'unavailable' as const);
      microphone.setState(IDLE_MICROPHONE);
      reportOutcome(clip, outcome);
    },

    finishRecording: () => attemptRef.current?.session.endRecording('finished'),

    cancelRecording() {
      attemptRef.current?.session.endRecording('cancelled');
      setState(({status}) => ({status}));
    },
  };
}
