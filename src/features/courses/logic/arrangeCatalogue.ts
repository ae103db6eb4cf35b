import type {Course, CourseCategory} from '@core/api';

export interface CategoryGroup {
  category: CourseCategory;
  courses: Course[];
}

export function countCourses(groups: CategoryGroup[]): number {
  return groups.flatMap(group => group.courses).length;
}

/** Groups courses by category, and puts neighbouring groups in one row when all their tiles fit. */
export function arrangeCatalogue(
  courses: Course[],
  columnCount: number,
): CategoryGroup[][] {
  const rows: CategoryGroup[][] = [];
  for (const category of new Set(courses.map(course => course.category))) {
    const group = {
      category,
      courses: courses.filter(course => course.category === category),
    };
    const lastRow = rows.at(-1);
    if (lastRow && countCourses([...lastRow, group]) <= columnCount) {
      lastRow.push(group);
    } else {
      rows.push([group]);
    }
  }
  return rows;
}
