import type {ReactElement} from 'react';

import {HandwriteQuestion} from './HandwriteQuestion';
import {ListenPickQuestion} from './ListenPickQuestion';
import {MatchQuestion} from './MatchQuestion';
import {MemoryQuestion} from './MemoryQuestion';
import type {QuestionProps} from './questionProps';
import {RepeatQuestion} from './RepeatQuestion';
import {SpellQuestion} from './SpellQuestion';

export function QuestionView({
  question,
  ...props
}: QuestionProps): ReactElement {
  switch (question.type) {
    case 'listenPick':
      return <ListenPickQuestion question={question} {...props} />;
    case 'repeat':
      return <RepeatQuestion question={question} {...props} />;
    case 'match':
      return <MatchQuestion question={question} {...props} />;
    case 'spell':
      return <SpellQuestion question={question} {...props} />;
    case 'memory':
      return <MemoryQuestion question={question} {...props} />;
    case 'handwrite':
      return <HandwriteQuestion question={question} {...props} />;
  }
}
