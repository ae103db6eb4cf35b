import type {Page} from '@playwright/test';

import {getLetterTemplate} from '../../src/features/handwriting/logic/letterTemplate';
import {
  CANVAS_SIZE,
  resampleStroke,
} from '../../src/features/handwriting/logic/stroke';

const POINTER_EVENT_SPACING = 35;

/** Draws the centre line of `letter` on the tracing pad, whichever letter the pad shows. */
export async function traceLetter(page: Page, letter: string) {
  const drawingArea = page.getByTestId('drawing-area');
  await drawingArea.scrollIntoViewIfNeeded();
  const bounds = await drawingArea.evaluate(element =>
    element.getBoundingClientRect(),
  );
  const scale = bounds.width / CANVAS_SIZE;
  const points = resampleStroke(
    getLetterTemplate(letter).centerLine,
    POINTER_EVENT_SPACING,
  );
  for (const [index, {x, y}] of points.entries()) {
    await page.mouse.move(bounds.x + x * scale, bounds.y + y * scale);
    if (index === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}
