import letterTemplates from './letterTemplates.json';
import type {Stroke, Vector} from './stroke';

export interface LetterTemplate {
  /** SVG path data of the filled glyph. */
  outline: string;
  /** The middle of the glyph, in writing order. */
  centerLine: Stroke;
}

const ENCODED_TEMPLATES = new Map(Object.entries(letterTemplates));

export function hasLetterTemplate(letter: string): boolean {
  return ENCODED_TEMPLATES.has(letter);
}

export function getLetterTemplate(letter: string): LetterTemplate {
  const template = ENCODED_TEMPLATES.get(letter);
  if (!template) {
    throw new Error(`letter "${letter}" has no handwriting template`);
  }
  return {
    outline: template.outline,
    centerLine: template.centerLine.split(' ').map(parsePoint),
  };
}

function parsePoint(coordinates: string): Vector {
  const [x, y] = coordinates.split(',');
  return {x: Number(x), y: Number(y)};
}
