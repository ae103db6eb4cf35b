import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuRow} from '@ui/components';

import {formatMegabytes, sumInstalledBytes} from '../logic/download';
import {useDownloads} from '../logic/downloadsStore';

export function DownloadsMenuRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const totalBytes = useDownloads(state =>
    sumInstalledBytes(Object.values(state.downloadsByCourseId)),
  );
  return (
    <MenuRow
      icon="download"
      label={t('downloads.title')}
      detail={totalBytes > 0 ? formatMegabytes(totalBytes) : undefined}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
