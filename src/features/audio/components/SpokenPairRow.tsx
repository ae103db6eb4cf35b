import type {ComponentProps, ReactElement, ReactNode} from 'react';

import {TextPairRow} from '@ui/components';
import {type Direction, getTargetLanguage} from '@core/text';

import {PlayButton} from './PlayButton';
import {VoiceTag} from './VoiceTag';

interface SpokenPairRowProps extends Omit<
  ComponentProps<typeof TextPairRow>,
  'children'
> {
  direction: Direction;
  /** Round buttons before the play button. */
  children?: ReactNode;
}

/** A `TextPairRow` whose translation can be played. */
export function SpokenPairRow({
  direction,
  footnote,
  children,
  ...rowProps
}: SpokenPairRowProps): ReactElement {
  const utterance = {
    language: getTargetLanguage(direction),
    text: rowProps.target,
  };
  return (
    <TextPairRow
      {...rowProps}
      footnote={
        <>
          {footnote}
          <VoiceTag utterance={utterance} />
        </>
      }
    >
      {children}
      <PlayButton utterance={utterance} />
    </TextPairRow>
  );
}
