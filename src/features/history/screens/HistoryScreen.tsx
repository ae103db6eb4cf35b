import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet, RoundButton, Screen, TopBar} from '@ui/components';

import {TranslationHistoryList} from '../components/TranslationHistoryList';
import {useHistory} from '../logic/historyStore';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const {translationIds, clearTranslations} = useHistory(state => state);
  const [isConfirming, setIsConfirming] = useState(false);
  const clearHistory = (): void => {
    clearTranslations();
    setIsConfirming(false);
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar title={t('history.title')}>
          {translationIds.length > 0 && (
            <RoundButton
              icon="delete-sweep"
              label={t('history.clearAll')}
              variant="raised"
              onPress={() => setIsConfirming(true)}
            />
          )}
        </TopBar>
      }
    >
      <TranslationHistoryList />
      {isConfirming && (
        <ConfirmSheet
          title={t('history.clearTitle')}
          message={t('history.clearMessage')}
          confirmLabel={t('history.clearAll')}
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
