import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PermissionExplanation} from '@features/permissions';
import {Notice} from '@ui/components';

import type {RecordingFailure} from '../logic/useRecorder';

export function RecordingFailureNotice({
  failure,
}: {
  failure: RecordingFailure;
}): ReactElement {
  const {t} = useTranslation();
  return failure === 'denied' ? (
    <PermissionExplanation name="microphone" isInline />
  ) : (
    <Notice icon="mic-off" message={t(`recording.failure_${failure}`)} />
  );
}
