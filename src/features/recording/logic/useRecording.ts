import {useRef, useState} from 'react';

import {usePermission} from '@features/permissions';
import {useServices} from '@core/services';

import {useMicrophone} from './microphoneStore';
import {
  type Recorder,
  type RecordingListeners,
  useRecorder,
} from './useRecorder';

/** A shorter press is a tap, which leaves the recording running until the next press. */
const MIN_HOLD_MS = 400;

export interface Recording extends Pick<
  Recorder,
  'status' | 'failure' | 'cancelRecording'
> {
  /** True when a tap started the recording, so that another tap finishes it. */
  isToggled: boolean;
  /** True while another component has the microphone. */
  isDisabled: boolean;
  /** For the talk button. */
  pressHandlers: {onPressIn(): void; onPressOut(): void; onPress(): void};
}

/** Hold-to-talk and tap-to-toggle recording, with the microphone permission. */
export function useRecording(listeners: RecordingListeners): Recording {
  const {clock, permissions} = useServices();
  const permission = usePermission('microphone');
  const {status, failure, startRecording, finishRecording, cancelRecording} =
    useRecorder(listeners);
  const isReserved = useMicrophone(state => state.isReserved);
  const [isToggled, setIsToggled] = useState(false);
  /** Set while the finger that started the recording is down. */
  const holdStartMsRef = useRef<number>(undefined);
  const hasTouchRef = useRef(false);

  const authorizeRecording = async (): Promise<
    'granted' | 'denied' | 'cancelled'
  > => {
    if ((await permissions.checkPermission('microphone')) === 'granted') {
      return 'granted';
    }
    if (!(await permission.requestPermission())) {
      return 'denied';
    }
    // A user who lifted the finger to answer the prompt does not expect to be recorded.
    return holdStartMsRef.current === undefined ? 'cancelled' : 'granted';
  };

  const beginPress = (): void => {
    if (status !== 'idle') {
      finishRecording();
      return;
    }
    holdStartMsRef.current = clock.now();
    setIsToggled(false);
    startRecording(authorizeRecording);
  };

  const endPress = (): void => {
    const holdStartMs = holdStartMsRef.current;
    holdStartMsRef.current = undefined;
    if (holdStartMs !== undefined && clock.now() - holdStartMs >= MIN_HOLD_MS) {
      finishRecording();
    } else {
      setIsToggled(true);
    }
  };

  return {
    status,
    failure:
      failure === 'denied' && permission.status === 'granted'
        ? undefined
        : failure,
    cancelRecording,
    isToggled,
    isDisabled: isReserved && status === 'idle',
    pressHandlers: {
      onPressIn() {
        hasTouchRef.current = true;
        beginPress();
      },
      onPressOut: endPress,
      onPress() {
        // A screen reader activates the button without touch events.
        if (!hasTouchRef.current) {
          beginPress();
          endPress();
        }
        hasTouchRef.current = false;
      },
    },
  };
}
