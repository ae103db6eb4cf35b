import type {ReactElement} from 'react';

import {Button, RoundButton} from '@ui/components';
import type {PlaybackSpeed} from '@core/services';

import {usePlaybackControl} from '../logic/usePlayback';
import type {Utterance} from '../logic/utterance';

interface PlayButtonProps {
  utterance: Utterance;
  speed?: PlaybackSpeed;
  /** `labelled` is a screen's main play button; the others are round. */
  variant?: 'soft' | 'hero' | 'labelled';
  onPress?: () => void;
}

export function PlayButton({
  utterance,
  speed,
  variant = 'soft',
  onPress,
}: PlayButtonProps): ReactElement {
  const {status, icon, label, togglePlayback} = usePlaybackControl(
    utterance,
    speed,
  );
  const buttonProps = {
    icon,
    label,
    isLoading: status === 'loading',
    onPress: (): void => {
      onPress?.();
      togglePlayback();
    },
  };
  return variant === 'labelled' ? (
    <Button {...buttonProps} variant="accent" isCompact />
  ) : (
    <RoundButton
      {...buttonProps}
      variant={status === 'playing' ? 'accent' : variant}
    />
  );
}
