import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, TopBar} from '@ui/components';
import type {RootScreenProps} from '@core/navigation';

import {InputCard} from '../components/InputCard';
import {TranslationOutput} from '../components/TranslationOutput';
import {useTranslator} from '../logic/useTranslator';

/** Translate on the stack. Opening the tab instead would close the photo whose text is being corrected. */
export function CorrectionScreen({
  route: {params},
}: RootScreenProps<'Correction'>): ReactElement {
  const {t} = useTranslation();
  const translator = useTranslator();
  const {loadText} = translator;

  useEffect(() => loadText(params.text, params.direction), [params, loadText]);

  return (
    <Screen header={<TopBar title={t('common.tabTranslate')} />}>
      <InputCard translator={translator} />
      <TranslationOutput translator={translator} />
    </Screen>
  );
}
