import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {getFavouritesStore} from '@features/favourites';
import {getStudyStore} from '@features/progress';
import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {downloadCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

const [firstWord, ...otherWords] = CANNED_MANIFEST.words;

async function openFirstCard(services = createTestServices()) {
  await renderCourse(services);
  await pressControl(/^Word list/);
  await pressControl('Study as cards');
  return services;
}

function swipeToSecondCard() {
  const {width, height} = Dimensions.get('window');
  fireEvent.scroll(screen.getByTestId('word-pager'), {
    nativeEvent: {
      contentOffset: {x: width, y: 0},
      contentSize: {width: width * CANNED_MANIFEST.words.length, height},
      layoutMeasurement: {width, height},
    },
  });
}

it('shows every field of the word', async () => {
  await openFirstCard();

  for (const field of [
    'lao',
    'roman',
    'zh',
    'pinyin',
    'en',
    'exampleRoman',
    'exampleZh',
  ]) {
    expect(screen.getAllByText(firstWord[field])[0]).toBeVisible();
  }
  expect(screen.getByText(firstWord.exampleWords.join(' '))).toBeVisible();
});

it.each([
  [{kind: 'consonant', symbol: 'ສ', class: 'high'}, 'High consonant'],
  [{kind: 'numeral', symbol: '໑໐'}, 'Lao numeral 10'],
])('describes the teaching point %j', async (teaches, expected) => {
  const services = createTestServices();
  services.api.manifests = [
    {...CANNED_MANIFEST, words: [{...firstWord, teaches}, ...otherWords]},
  ];

  await openFirstCard(services);

  expect(screen.getByText(expected)).toBeVisible();
});

it('plays the downloaded clip slowly without the server', async () => {
  const services = createTestServices();
  await downloadCannedCourse(services);
  services.api.mode = '500';
  await openFirstCard(services);

  await pressControl('Slow');

  expect(services.audioPlayer.playFile).toHaveBeenCalledWith(
    expect.stringContaining(firstWord.audioUrl),
    'slow',
  );
});

it('saves a favourite under the ID of the dictionary entry', async () => {
  const services = await openFirstCard();

  await pressControl(/favourite/i);

  expect(getFavouritesStore(services).getState().favourites).toMatchObject([
    {kind: 'word', refId: firstWord.id, target: firstWord.lao},
  ]);
});

it('counts the time until a swipe as study', async () => {
  const services = await openFirstCard();
  await advanceTime(20_000);

  swipeToSecondCard();
  await advanceTime();

  expect(screen.getByText(/^2 \//)).toBeVisible();
  expect(
    getStudyStore(services).getState().daysByDate['2027-01-09'].seconds,
  ).toBe(20);
});
