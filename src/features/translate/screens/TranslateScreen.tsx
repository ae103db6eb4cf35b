import {type RouteProp, useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Logo, RoundButton, Screen, TabTopBar} from '@ui/components';
import type {TabParamList} from '@core/navigation';

import {InputCard} from '../components/InputCard';
import {TranslationOutput} from '../components/TranslationOutput';
import {useTranslator} from '../logic/useTranslator';

interface TranslateScreenProps {
  route: RouteProp<TabParamList, 'Translate'>;
}

export function TranslateScreen({
  route: {params},
}: TranslateScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const translator = useTranslator();
  const {loadText} = translator;

  useEffect(() => {
    if (params) {
      loadText(params.text, params.direction);
    }
  }, [params, loadText]);

  return (
    <Screen
      header={
        <TabTopBar
          title={t('common.tabTranslate')}
          leading={<Logo size={40} />}
        >
          <RoundButton
            icon="photo-camera"
            label={t('translate.camera')}
            variant="raised"
            onPress={() => navigation.navigate('Camera')}
          />
          <RoundButton
            icon="forum"
            label={t('translate.conversation')}
            variant="raised"
            onPress={() => navigation.navigate('Conversation')}
          />
        </TabTopBar>
      }
    >
      <InputCard translator={translator} />
      <TranslationOutput translator={translator} />
    </Screen>
  );
}
