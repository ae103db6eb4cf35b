import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button, type ButtonProps} from '@ui/components';

import type {Recording} from '../logic/useRecording';

const BUTTON_HEIGHT = 68;
/** In dp. A finger that drifts while its owner talks does not end the recording. */
const PRESS_RETENTION_OFFSET = 400;

interface TalkButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  recording: Recording;
}

export function TalkButton({
  recording,
  variant,
  style,
}: TalkButtonProps): ReactElement {
  const {t} = useTranslation();
  const {status, isToggled, isDisabled, pressHandlers} = recording;
  const isRecording = status === 'recording';
  const finishLabel = t(
    isToggled ? 'recording.tapToFinish' : 'recording.releaseToFinish',
  );
  return (
    <Button
      accessibilityHint={t('recording.talkHint')}
      borderRadius={BUTTON_HEIGHT / 2}
      disabled={isDisabled}
      icon={isRecording && isToggled ? 'stop' : 'mic'}
      isLoading={status === 'starting'}
      label={isRecording ? finishLabel : t('recording.holdToTalk')}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      style={[styles.button, style]}
      testID="talk-button"
      variant={variant}
      {...pressHandlers}
    />
  );
}

const styles = StyleSheet.create({
  // The icon is replaced during a hold, and a touch whose target unmounts may never end.
  button: {minHeight: BUTTON_HEIGHT, pointerEvents: 'box-only'},
});
