import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeroCard, Screen, StatusView, Text, TopBar} from '@ui/components';
import {useOpenTab} from '@core/navigation';

import {DownloadCard} from '../components/DownloadCard';
import {formatMegabytes, sumInstalledBytes} from '../logic/download';
import {useDownloads} from '../logic/downloadsStore';

export function DownloadsScreen(): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const downloads = Object.values(
    useDownloads(state => state.downloadsByCourseId),
  );
  return (
    <Screen header={<TopBar title={t('downloads.title')} />}>
      {downloads.length === 0 ? (
        <StatusView
          illustration="inbox-tray"
          illustrationBackground="primarySoft"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyHint')}
          action={{
            icon: 'school',
            label: t('downloads.browseCourses'),
            onPress: () => openTab('Learn'),
          }}
        />
      ) : (
        <HeroCard>
          <View accessible>
            <Text variant="title" color="onHero">
              {formatMegabytes(sumInstalledBytes(downloads))}
            </Text>
            <Text variant="caption" color="onHero">
              {t('downloads.usedSpace')}
            </Text>
          </View>
        </HeroCard>
      )}
      {downloads.map(({course}) => (
        <DownloadCard key={course.id} course={course} isManaged />
      ))}
    </Screen>
  );
}
