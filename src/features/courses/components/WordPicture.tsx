import type {ReactElement} from 'react';

import {IllustrationTile, isIllustrationName} from '@ui/components';
import type {Word} from '@core/api';

import {SymbolTile} from './SymbolTile';

export const PICTURE_SIZE = 52;

interface WordPictureProps {
  word: Pick<Word, 'illustration' | 'zh'>;
}

/** Every word has a tile, so the rows of a list align. */
export function WordPicture({word}: WordPictureProps): ReactElement {
  const {illustration, zh} = word;
  return isIllustrationName(illustration) ? (
    <IllustrationTile name={illustration} size={PICTURE_SIZE} />
  ) : (
    <SymbolTile symbol={zh.charAt(0)} size={PICTURE_SIZE} />
  );
}
