import type {ReactElement} from 'react';

import {type ColorName, useTheme} from '@ui/theme';
import type {CourseCategory, CourseSummary} from '@core/api';

import {IllustrationTile, isIllustrationName} from './Illustration';

const CATEGORY_COLORS: Record<CourseCategory, ColorName> = {
  travel: 'primarySoft',
  business: 'accentSoft',
  medical: 'dangerSoft',
  pronunciation: 'successSoft',
};

interface CoursePictureProps {
  course: CourseSummary;
  size: number;
}

export function CoursePicture({
  course,
  size,
}: CoursePictureProps): ReactElement {
  const {isNight} = useTheme();
  return (
    <IllustrationTile
      name={
        isIllustrationName(course.illustration)
          ? course.illustration
          : 'open-book'
      }
      size={size}
      // Some illustrations are dark, so the tile stays light at night.
      backgroundColor={isNight ? 'text' : CATEGORY_COLORS[course.category]}
    />
  );
}
