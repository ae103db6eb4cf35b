import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {countCodePoints, MAX_TEXT_CODE_POINTS} from '@core/text';

import {Notice} from './Notice';

/** Says by how much `text` exceeds the length limit; nothing while it is within the limit. */
export function LengthLimitNotice({text}: {text: string}): ReactElement | null {
  const {t} = useTranslation();
  const excess = countCodePoints(text) - MAX_TEXT_CODE_POINTS;
  return excess > 0 ? (
    <Notice
      icon="error"
      tone="danger"
      message={t('translate.tooLong', {maximum: MAX_TEXT_CODE_POINTS, excess})}
    />
  ) : null;
}
