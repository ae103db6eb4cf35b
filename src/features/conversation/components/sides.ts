import type {ViewStyle} from 'react-native';

import type {ColorTone} from '@ui/components';
import type {ColorName} from '@ui/theme';

/** `top` is the rotated half of the person opposite. */
export type Side = 'top' | 'bottom';

export const ROTATED_STYLE: ViewStyle = {transform: [{rotate: '180deg'}]};

export const SIDE_COLORS = {
  top: {
    text: 'text',
    mutedText: 'textMuted',
    highlight: 'primary',
    warning: 'danger',
    tag: 'primary',
  },
  bottom: {
    text: 'onHero',
    mutedText: 'onHero',
    highlight: 'onHero',
    warning: 'accent',
    tag: 'hero',
  },
} as const satisfies Record<Side, Record<string, ColorName | ColorTone>>;
