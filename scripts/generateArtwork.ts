// Extracts the icons and illustrations that the app and the courses use from their Iconify sets.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';

import artwork from '../assets/artwork.json';

const COURSE_DIRECTORY = 'server/content/courses';

interface IconSet {
  icons: Record<string, {body: string}>;
  aliases: Record<string, {parent: string}>;
}

function readIconSet(name: string): IconSet {
  return JSON.parse(
    readFileSync(require.resolve(`@iconify-json/${name}/icons.json`), 'utf8'),
  );
}

function findBody({icons, aliases}: IconSet, name: string): string | undefined {
  return icons[aliases[name]?.parent ?? name]?.body;
}

function listCourseIllustrations(): string[] {
  return readdirSync(COURSE_DIRECTORY, {encoding: 'utf8', recursive: true})
    .filter(path => path.endsWith('.toml'))
    .map(path => readFileSync(`${COURSE_DIRECTORY}/${path}`, 'utf8'))
    .flatMap(text => text.match(/(?<=illustration\s*=\s*["'])[\w-]+/g) ?? []);
}

function writeArtwork(
  fileName: string,
  names: string[],
  findArtwork: (name: string) => string | undefined,
): void {
  const entries = [...new Set(names)].sort().map(name => {
    const markup = findArtwork(name);
    if (!markup) {
      throw new Error(`${fileName}: the icon set has no entry "${name}"`);
    }
    return [name, markup];
  });
  writeFileSync(
    `assets/generated/${fileName}`,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

const symbols = readIconSet('material-symbols');
writeArtwork('icons.json', artwork.icons, name => {
  // The set has no rounded variant of a symbol whose default shape is already round.
  const body = findBody(symbols, `${name}-rounded`) ?? findBody(symbols, name);
  return body?.match(/ d="([^"]+)"/)?.[1];
});

const emoji = readIconSet('fluent-emoji-flat');
writeArtwork(
  'illustrations.json',
  [
    ...artwork.illustrations,
    ...Object.values(artwork.wordIllustrations),
    ...listCourseIllustrations(),
  ],
  name => findBody(emoji, name),
);
