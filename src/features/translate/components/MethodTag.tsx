import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type IconName, Tag} from '@ui/components';
import type {TranslationMethod} from '@core/api';

const METHOD_ICONS: Record<TranslationMethod, IconName> = {
  phrasebook: 'menu-book',
  dictionary: 'dictionary',
  rules: 'extension',
};

/** Says whether a translation was stored or assembled by the engine. */
export function MethodTag({method}: {method: TranslationMethod}): ReactElement {
  const {t} = useTranslation();
  return (
    <Tag
      icon={METHOD_ICONS[method]}
      label={t(`translate.method_${method}`)}
      tone="hero"
    />
  );
}
