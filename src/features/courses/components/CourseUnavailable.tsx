import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {StatusView} from '@ui/components';

interface CourseUnavailableProps {
  onRetry: () => void;
  isCompact?: boolean;
}

export function CourseUnavailable({
  onRetry,
  isCompact,
}: CourseUnavailableProps): ReactElement {
  const {t} = useTranslation();
  return (
    <StatusView
      illustration="satellite-antenna"
      title={t('courses.offlineTitle')}
      message={t('courses.offlineHint')}
      action={{icon: 'refresh', label: t('common.retry'), onPress: onRetry}}
      isCompact={isCompact}
    />
  );
}
