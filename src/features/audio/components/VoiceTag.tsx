import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type ColorTone, type IconName, Tag} from '@ui/components';

import type {Voice} from '../logic/selectAudioSource';
import {usePlayback} from '../logic/usePlayback';
import type {Utterance} from '../logic/utterance';

const ICONS: Record<Voice, IconName> = {
  recorded: 'record-voice-over',
  device: 'graphic-eq',
  synthetic: 'graphic-eq',
};

interface VoiceTagProps {
  utterance: Utterance;
  tone?: ColorTone;
}

/** Names the voice that speaks `utterance`, from the moment that it plays. */
export function VoiceTag({
  utterance,
  tone = 'neutral',
}: VoiceTagProps): ReactElement | null {
  const {t} = useTranslation();
  const voice = usePlayback(utterance)?.voice;
  return voice ? (
    <Tag icon={ICONS[voice]} label={t(`audio.voice_${voice}`)} tone={tone} />
  ) : null;
}
