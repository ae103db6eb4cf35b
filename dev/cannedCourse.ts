import {
  type Course,
  type CourseManifest,
  courseSchema,
  type Video,
} from '@core/api';

import starterUnit from '../src/features/courses/generated/starterUnit.json';

const SECONDS_PER_WORD = 9;
const starterManifest = starterUnit as CourseManifest;

const videos = starterManifest.units.map<Video>(unit => ({
  id: `${unit.id}-lesson`,
  unitId: unit.id,
  title: unit.titleZh,
  kind: 'narrated',
  voice: 'synthetic',
  url: `/media/lessons/${unit.id}.mp4`,
  posterUrl: `/media/lessons/${unit.id}.jpg`,
  durationSec: unit.wordIds.length * SECONDS_PER_WORD,
  captions: starterManifest.words.map(({lao, roman, zh, en}, index) => ({
    lao,
    roman,
    zh,
    en,
    startSec: index * SECONDS_PER_WORD,
    endSec: (index + 1) * SECONDS_PER_WORD,
  })),
}));

/** The bundled first unit as a built course. No file exists at its media URLs. */
export const CANNED_MANIFEST: CourseManifest = {
  ...starterManifest,
  version: 1,
  videos,
  units: starterManifest.units.map(unit => ({
    ...unit,
    videoIds: videos.map(video => video.id),
  })),
  words: starterManifest.words.map(word => ({
    ...word,
    audioUrl: `/media/clips/${word.id}.m4a`,
    voice: 'synthetic',
    exampleAudioUrl: `/media/clips/${word.id}-example.m4a`,
    exampleVoice: 'synthetic',
  })),
};

export const CANNED_COURSE: Course = courseSchema.parse({
  ...CANNED_MANIFEST,
  status: 'ready',
  packageUrl: '/media/packages/canned.zip',
  packageBytes: 12_000_000,
  packageSha256: 'canned',
});
