import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SpokenPairRow} from '@features/audio';
import {Icon, RoundButton, Text, TextPairRow} from '@ui/components';
import {spacing} from '@ui/theme';
import {formatDateTime} from '@core/i18n';
import {useServices} from '@core/services';

import {type Translation, useHistory} from '../logic/historyStore';
import {PhotoThumbnail} from './PhotoThumbnail';

function getFirstLine(text: string): string {
  return text.replace(/\n.*/g, '');
}

export function HistoryRow({
  translation,
}: {
  translation: Translation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const deleteTranslation = useHistory(state => state.deleteTranslation);
  const {id, direction, source, target, mode, imageUri, createdAt, favourite} =
    translation;

  const footnote = (
    <View style={styles.footnote}>
      {favourite && <Icon name="favorite" size={14} color="danger" />}
      <Text
        variant="label"
        isBold={false}
        color="textMuted"
        style={styles.date}
      >
        {`${t(`history.mode_${mode}`)} · ${formatDateTime(t, createdAt, clock.now())}`}
      </Text>
    </View>
  );
  const deleteButton = (
    <RoundButton
      icon="delete"
      label={t('common.delete')}
      onPress={() => deleteTranslation(id)}
    />
  );

  return imageUri ? (
    <TextPairRow
      source={getFirstLine(source)}
      target={getFirstLine(target)}
      thumbnail={<PhotoThumbnail imageUri={imageUri} />}
      footnote={footnote}
      onPress={() => navigation.navigate('SavedPhoto', {translationId: id})}
      testID="history-row"
    >
      {deleteButton}
    </TextPairRow>
  ) : (
    <SpokenPairRow
      direction={direction}
      source={source}
      target={target}
      footnote={footnote}
      onPress={() =>
        navigation.navigate('FullScreenText', {direction, source, target})
      }
      testID="history-row"
    >
      {deleteButton}
    </SpokenPairRow>
  );
}

const styles = StyleSheet.create({
  footnote: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  date: {flexShrink: 1},
});
