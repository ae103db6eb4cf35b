import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DownloadCard} from '@features/downloads';
import {Notice, Text} from '@ui/components';
import {useUiLanguage} from '@core/i18n';

import {useCatalogueEntry} from '../logic/catalogueStore';
import {type LoadedCourse, STARTER_COURSE} from '../logic/loadCourse';

interface CourseOverviewProps {
  course: LoadedCourse;
  onRetry: () => void;
}

/** A course's description, and its download card or the reason that it has none. */
export function CourseOverview({
  course,
  onRetry,
}: CourseOverviewProps): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const {id, descriptionZh, descriptionEn, descriptionLo} = course.manifest;
  const descriptions = {
    zh: descriptionZh,
    en: descriptionEn,
    lo: descriptionLo,
  };
  const catalogueEntry = useCatalogueEntry(id);
  return (
    <>
      <Text variant="caption" color="textMuted">
        {descriptions[language]}
      </Text>
      {course === STARTER_COURSE && (
        <Notice
          icon="cloud-off"
          message={t('courses.starterOnly')}
          action={{icon: 'refresh', label: t('common.retry'), onPress: onRetry}}
        />
      )}
      {catalogueEntry?.status === 'preparing' && (
        <Notice icon="hourglass-top" message={t('courses.preparingHint')} />
      )}
      {catalogueEntry?.status === 'ready' && (
        <DownloadCard course={catalogueEntry} />
      )}
    </>
  );
}
