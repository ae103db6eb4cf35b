import type {ReactElement} from 'react';

import type {ColorName} from '@ui/theme';
import type {CourseCategory, CourseSummary} from '@core/api';

import {CategoryTile, isIllustrationName} from './Illustration';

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
  return (
    <CategoryTile
      name={
        isIllustrationName(course.illustration)
          ? course.illustration
          : 'open-book'
      }
      size={size}
      backgroundColor={CATEGORY_COLORS[course.category]}
    />
  );
}
