import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStudy} from '@features/progress';
import {
  ChoiceChips,
  ConfirmSheet,
  RoundButton,
  Screen,
  TopBar,
} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';

import {StudyHistoryList} from '../components/StudyHistoryList';
import {TranslationHistoryList} from '../components/TranslationHistoryList';
import {useHistory} from '../logic/historyStore';

const SECTIONS = ['translations', 'study'] as const;

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const {translationIds, clearTranslations} = useHistory(state => state);
  const {listEventIds, deleteEvents} = useStudy(state => state);
  const [eventIds, setEventIds] = useState(listEventIds);
  const [section, setSection] =
    useState<(typeof SECTIONS)[number]>('translations');
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteEvent = (id: string): void => {
    deleteEvents([id]);
    setEventIds(eventIds.filter(otherId => otherId !== id));
  };
  const clearHistory = (): void => {
    clearTranslations();
    deleteEvents(eventIds);
    setEventIds([]);
    setIsConfirming(false);
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TopBar title={t('history.title')}>
          {translationIds.length + eventIds.length > 0 && (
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
      <View style={styles.sections}>
        <ChoiceChips
          choices={SECTIONS.map(value => ({
            value,
            label: t(`history.${value}`),
          }))}
          selectedValue={section}
          onSelect={setSection}
        />
      </View>
      {section === 'translations' ? (
        <TranslationHistoryList />
      ) : (
        <StudyHistoryList eventIds={eventIds} onDelete={deleteEvent} />
      )}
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

const styles = StyleSheet.create({
  sections: {paddingBottom: spacing.sm, paddingHorizontal: SCREEN_GUTTER},
});
