import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SpokenPairRow} from '@features/audio';
import {Icon, RoundButton, Text} from '@ui/components';
import {spacing} from '@ui/theme';
import {formatDateTime} from '@core/i18n';
import {useServices} from '@core/services';

import {type Translation, useHistory} from '../logic/historyStore';

export function HistoryRow({
  translation,
}: {
  translation: Translation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const deleteTranslation = useHistory(state => state.deleteTranslation);
  const {id, direction, source, target, mode, createdAt, favourite} =
    translation;

  return (
    <SpokenPairRow
      direction={direction}
      source={source}
      target={target}
      footnote={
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
      }
      onPress={() =>
        navigation.navigate('FullScreenText', {direction, source, target})
      }
      testID="history-row"
    >
      <RoundButton
        icon="delete"
        label={t('common.delete')}
        onPress={() => deleteTranslation(id)}
      />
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
