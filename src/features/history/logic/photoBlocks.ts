import {z} from 'zod';

import {LANGUAGES} from '@core/text';

const pointSchema = z.object({x: z.number(), y: z.number()});

/** Coordinates are in pixels of the photo. */
const photoBlockSchema = z.object({
  translationId: z.string(),
  index: z.int(),
  box: pointSchema.extend({w: z.number(), h: z.number()}),
  corners: z.array(pointSchema).length(4),
  sourceText: z.string(),
  targetText: z.string(),
  sourceLanguage: z.enum([...LANGUAGES, 'en', 'unsupported']),
  targetLanguage: z.enum(LANGUAGES),
  unknownWords: z.array(z.string()),
});

/** All blocks of a photo are one record, whose ID is that of its `Translation`. */
export const PHOTO_BLOCKS_FORMAT = {
  name: 'photoBlocks',
  version: 1,
  schema: z.object({
    width: z.number().positive(),
    height: z.number().positive(),
    blocks: z.array(photoBlockSchema),
  }),
};
