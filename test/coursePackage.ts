import {getDownloadsStore} from '@features/downloads';
import {CANNED_COURSE, CANNED_MANIFEST} from '@dev/cannedCourse';

import type {createTestServices} from './createTestServices';
import {createArchive, hashArchive} from './FakePackageFiles';

type TestServices = ReturnType<typeof createTestServices>;

/** Makes the fake server offer `version` of the canned course, and returns its catalogue entry. */
export function publishCannedCourse(
  {api, packageFiles}: TestServices,
  version = 1,
) {
  const manifest = {...CANNED_MANIFEST, version};
  const mediaUrls = [
    ...manifest.words.flatMap(word => [word.audioUrl, word.exampleAudioUrl]),
    ...manifest.videos.flatMap(video => [video.url, video.posterUrl]),
  ];
  const archive = createArchive({
    'manifest.json': JSON.stringify(manifest),
    ...Object.fromEntries(mediaUrls.map(url => [url.slice(1), 'media'])),
  });
  const course = {
    ...CANNED_COURSE,
    version,
    packageUrl: `/media/packages/${version}.zip`,
    packageBytes: archive.length,
    packageSha256: hashArchive(archive),
  };
  api.courses = [course];
  api.manifests = [manifest];
  packageFiles.archivesByUrl.set(
    api.resolveMediaUrl(course.packageUrl),
    archive,
  );
  return course;
}

export async function downloadCannedCourse(services: TestServices) {
  const course = publishCannedCourse(services);
  await getDownloadsStore(services).getState().startDownload(course);
  return course;
}
