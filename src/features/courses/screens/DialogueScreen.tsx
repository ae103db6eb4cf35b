import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createLaoUtterance, useAudio} from '@features/audio';
import {AutoScrollList} from '@ui/components';
import type {RootScreenProps} from '@core/navigation';

import {DialogueBubble} from '../components/DialogueBubble';
import {UnitListFrame} from '../components/UnitListFrame';
import {type LoadedUnit, UnitLoader} from '../components/UnitLoader';
import {useSequentialPlayback} from '../logic/useSequentialPlayback';
import {useWordStudyTimer} from '../logic/useWordStudyTimer';

function Dialogue({unit}: LoadedUnit): ReactElement {
  const {t} = useTranslation();
  const markActivity = useWordStudyTimer(unit);
  const stopAudio = useAudio(state => state.stopAudio);
  const {activeIndex, playSequence, endSequence} = useSequentialPlayback();
  const isPlaying = activeIndex !== undefined;

  const interruptDialogue = (): void => {
    markActivity();
    endSequence();
  };
  const toggleDialogue = (): void => {
    interruptDialogue();
    if (isPlaying) {
      stopAudio();
    } else {
      playSequence(unit.dialogue.map(createLaoUtterance));
    }
  };

  return (
    <UnitListFrame
      unit={unit}
      action={{
        icon: isPlaying ? 'stop' : 'play-arrow',
        label: t(isPlaying ? 'audio.stop' : 'courses.playDialogue'),
        onPress: toggleDialogue,
      }}
    >
      <AutoScrollList activeIndex={activeIndex}>
        {unit.dialogue.map((line, index) => (
          <DialogueBubble
            key={index}
            line={line}
            utterance={createLaoUtterance(line)}
            isSecondSpeaker={index % 2 === 1}
            isActive={index === activeIndex}
            onPlay={interruptDialogue}
          />
        ))}
      </AutoScrollList>
    </UnitListFrame>
  );
}

export function DialogueScreen({
  route,
}: RootScreenProps<'Dialogue'>): ReactElement {
  const {t} = useTranslation();
  return (
    <UnitLoader
      {...route.params}
      title={t('courses.dialogue')}
      renderScreen={loadedUnit => <Dialogue {...loadedUnit} />}
    />
  );
}
