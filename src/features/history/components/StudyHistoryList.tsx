import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';

import {type StudyEvent, useStudy} from '@features/progress';
import {
  CardSegment,
  type IllustrationName,
  IllustrationTile,
  listContentStyle,
  RoundButton,
  StatusView,
  Text,
} from '@ui/components';
import {spacing, useIsSingleColumn} from '@ui/theme';
import {formatDateTime, useUiLanguage} from '@core/i18n';
import {useOpenTab} from '@core/navigation';
import {useServices} from '@core/services';

const ILLUSTRATIONS: Record<StudyEvent['type'], IllustrationName> = {
  video: 'clapper-board',
  level: 'star',
  practice: 'high-voltage',
  word: 'open-book',
};

function StudyEventRow({
  event,
  onDelete,
}: {
  event: StudyEvent;
  onDelete: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const language = useUiLanguage();
  const isSingleColumn = useIsSingleColumn();
  const duration = t('progress.minutes', {
    minutes: event.minutes < 1 ? '< 1' : Math.round(event.minutes),
  });
  return (
    <View style={styles.row} testID="study-row">
      {!isSingleColumn && (
        <IllustrationTile name={ILLUSTRATIONS[event.type]} size={48} />
      )}
      <View style={styles.texts}>
        <Text variant="subheading">{`${t(`progress.event_${event.type}`)} · ${duration}`}</Text>
        {event.title && <Text variant="caption">{event.title[language]}</Text>}
        <Text variant="label" isBold={false} color="textMuted">
          {formatDateTime(t, event.at, clock.now())}
        </Text>
      </View>
      <RoundButton
        icon="delete"
        label={t('common.delete')}
        onPress={onDelete}
      />
    </View>
  );
}

interface StudyHistoryListProps {
  eventIds: string[];
  onDelete: (id: string) => void;
}

export function StudyHistoryList({
  eventIds,
  onDelete,
}: StudyHistoryListProps): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const readEvent = useStudy(state => state.readEvent);
  return (
    <FlatList
      contentContainerStyle={listContentStyle}
      data={eventIds}
      keyExtractor={id => id}
      renderItem={({item: id, index}) => {
        const event = readEvent(id);
        return event ? (
          <CardSegment index={index} count={eventIds.length}>
            <StudyEventRow event={event} onDelete={() => onDelete(id)} />
          </CardSegment>
        ) : null;
      }}
      ListEmptyComponent={
        <StatusView
          illustration="elephant"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyHint')}
          action={{
            icon: 'school',
            label: t('progress.emptyAction'),
            onPress: () => openTab('Learn'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
});
