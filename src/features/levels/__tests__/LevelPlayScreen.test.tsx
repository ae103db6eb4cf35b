import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {getAudioStore} from '@features/audio';
import {
  getLevelResultsStore,
  getStudyStore,
  getWordStatsStore,
} from '@features/progress';
import type {QuestionType} from '@core/api';
import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';
import {advanceTime} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

const LEVEL_ID = CANNED_MANIFEST.levels[0].id;
let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  services = createTestServices();
  services.permissions.statuses.microphone = 'granted';
});

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** A query by role is slow with the course screen mounted below the level. */
async function pressButton(label: string) {
  await pressElement(screen.getByLabelText(label));
}

async function skipIntroductions() {
  while (screen.queryByText('Got it')) {
    await pressElement(screen.getByText('Got it'));
  }
}

async function openLevel(type: QuestionType) {
  const levels = CANNED_MANIFEST.levels.map(level => ({
    ...level,
    questionTypes: [type],
  }));
  services.api.manifests = [{...CANNED_MANIFEST, levels}];
  await renderCourse(services);
  await pressElement(screen.getByTestId(LEVEL_ID));
  await skipIntroductions();
}

function getPlayedText() {
  return getAudioStore(services).getState().playback.utterance.text;
}

function getLevelResult() {
  return getLevelResultsStore(services).getState().resultsByLevelId[LEVEL_ID];
}

function listWordStats() {
  return Object.values(getWordStatsStore(services).getState().statsByWordId);
}

async function pickOption(isCorrect: boolean) {
  await pressElement(
    screen
      .getAllByTestId('option')
      .find(
        option =>
          Boolean(within(option).queryByText(getPlayedText())) === isCorrect,
      ),
  );
}

async function finishLevel(correctCount: number) {
  for (let index = 0; index < 10; index++) {
    await skipIntroductions();
    await pickOption(index < correctCount);
    await pressElement(
      within(screen.getByTestId('feedback')).getByText('Continue'),
    );
  }
}

async function recordSpeech() {
  await pressElement(screen.getByTestId('talk-button'));
  await pressElement(screen.getByTestId('talk-button'));
}

function mockRecognition(status: string, text = '') {
  return jest
    .spyOn(services.api, 'recognizeSpeech')
    .mockResolvedValue({status, text, alternatives: []});
}

async function expectReplacementWithoutPenalty() {
  await skipIntroductions();
  expect(screen.getByTestId('step-title')).toHaveTextContent('Match the pairs');
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  expect(screen.queryByTestId('feedback')).toBeNull();
}

describe('listen and pick', () => {
  beforeEach(() => openLevel('listenPick'));

  it('shows the right word after a wrong answer', async () => {
    const expectedText = getPlayedText();

    await pickOption(false);

    expect(screen.getByTestId('feedback')).toHaveTextContent(
      `Not quite${expectedText}`,
      {exact: false},
    );
  });

  it('plays a chime and then the word after an answer', async () => {
    services.audioPlayer.playFile.mockClear();

    await pickOption(true);

    expect(
      services.audioPlayer.playFile.mock.calls.map(([path]) => path),
    ).toEqual([
      expect.stringMatching(/correct\.wav$/),
      expect.stringMatching(/\.m4a$/),
    ]);
  });

  it('is replaced after “Can’t listen now”', async () => {
    await pressButton('Can’t listen now');

    await expectReplacementWithoutPenalty();
  });

  it('is replaced when its audio can no longer be loaded', async () => {
    services.api.mode = '500';
    await services.files.removePath(services.files.cacheDirectory);

    await pressButton('Play');

    await expectReplacementWithoutPenalty();
  });
});

describe('repeat', () => {
  beforeEach(() => openLevel('repeat'));

  it('scores 100 for the word that was played', async () => {
    mockRecognition('recognized', getPlayedText());

    await recordSpeech();

    expect(screen.getByTestId('pronunciation-score')).toHaveTextContent('100');
  });

  it('marks the syllable that was not heard', async () => {
    mockRecognition('recognized', 'ສະບາຍ');

    await recordSpeech();

    expect(screen.getByLabelText('ບາຍ: clear')).toBeOnTheScreen();
    expect(screen.getByLabelText('ດີ: needs work')).toBeOnTheScreen();
  });

  it('scores uncertain speech 0', async () => {
    mockRecognition('uncertain');

    await recordSpeech();

    expect(screen.getByTestId('pronunciation-score')).toHaveTextContent('0');
  });

  it('plays the learner’s own recording', async () => {
    await recordSpeech();

    await pressButton('My voice');

    expect(services.audioPlayer.playFile).toHaveBeenLastCalledWith(
      expect.stringContaining('/recordings/'),
      'normal',
    );
  });

  it('asks again after silence', async () => {
    mockRecognition('no_speech');

    await recordSpeech();

    expect(screen.getByText(/Didn’t catch that/)).toBeOnTheScreen();
    expect(screen.queryByTestId('feedback')).toBeNull();
  });

  it('is replaced after “Can’t speak now”', async () => {
    await pressButton('Can’t speak now');

    await expectReplacementWithoutPenalty();
  });

  it('is replaced when the server fails', async () => {
    services.api.mode = '500';

    await recordSpeech();

    await expectReplacementWithoutPenalty();
  });

  it('is replaced when the microphone is refused', async () => {
    services.permissions.statuses.microphone = 'denied';

    await pressElement(screen.getByTestId('talk-button'));

    await expectReplacementWithoutPenalty();
  });
});

describe('spell', () => {
  beforeEach(() => openLevel('spell'));

  async function pressTiles(letters: string) {
    for (const letter of letters) {
      await pressElement(screen.getAllByText(letter).at(-1));
    }
  }

  it('names the missing mark on a dotted circle', async () => {
    await pressTiles('ສະບາຍດ');
    await pressButton('Check');

    expect(screen.getByTestId('explanation')).toHaveTextContent('Missing:◌ີ');
  });

  it('takes back the letter of a tile that is pressed again', async () => {
    await pressTiles('ສບະບ');

    expect(screen.getByTestId('spelling')).toHaveTextContent('ສະ');
  });

  it('deletes the last letter', async () => {
    await pressTiles('ສະບ');
    await pressButton('Delete the last letter');

    expect(screen.getByTestId('spelling')).toHaveTextContent('ສະ');
  });

  it('shows the word as a hint until the next tile', async () => {
    await pressButton('Take a peek');
    expect(screen.getByTestId('spell-prompt')).toHaveTextContent('ສະບາຍດີ');

    await pressTiles('ສ');
    expect(screen.getByTestId('spell-prompt')).toHaveTextContent('hello');
  });
});

describe('result', () => {
  beforeEach(() => openLevel('listenPick'));

  it('gives 2 stars and one weak word for 9 of 10', async () => {
    await finishLevel(9);

    expect(getLevelResult()).toMatchObject({
      bestStars: 2,
      lastScore: 90,
      attempts: 1,
    });
    expect(screen.getByText('Get 1 more right for 3 stars.')).toBeOnTheScreen();
    expect(screen.getAllByTestId('weak-word')).toHaveLength(1);
  });

  it('offers no next level until the level is cleared', async () => {
    await finishLevel(4);

    expect(
      screen.getByText('Get 2 more right to clear the level.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Next level')).toBeNull();
  });

  it('opens the next level at its first new word', async () => {
    const {words, levels} = CANNED_MANIFEST;
    await finishLevel(10);

    await pressButton('Next level');

    expect(screen.getByTestId('flashcard-lao')).toHaveTextContent(
      words.find(({id}) => id === levels[1].wordIds[0]).lao,
    );
  });

  it('counts only foreground time, in the result and towards the goal', async () => {
    await advanceTime(20_000);
    await changeAppState('background');
    await advanceTime(600_000);
    await changeAppState('active');

    await finishLevel(10);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
    expect(
      getStudyStore(services).getState().daysByDate['2027-01-09'].seconds,
    ).toBe(20);
  });
});

it('announces a complete course after its last level and leads to the catalogue', async () => {
  const level = {...CANNED_MANIFEST.levels[0], questionTypes: ['listenPick']};
  services.api.manifests = [
    {...CANNED_MANIFEST, levels: [level], levelIds: [LEVEL_ID]},
  ];
  await renderCourse(services);
  await pressElement(screen.getByTestId(LEVEL_ID));
  await finishLevel(6);
  expect(screen.getByText('Course complete!')).toBeOnTheScreen();

  await pressButton('See all courses');

  expect(screen.getByTestId('course-travel')).toBeVisible();
});

describe('leaving', () => {
  it('asks before Android’s back button closes the level', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLevel('listenPick');

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('Leave now?')).toBeOnTheScreen();
  });

  it('keeps the answer when the learner stays', async () => {
    await openLevel('listenPick');
    await pickOption(true);

    await pressButton('Close');
    await pressButton('Keep playing');

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  it('saves the answered words but no attempt', async () => {
    await openLevel('listenPick');
    await pickOption(false);

    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.queryByTestId('quiz')).toBeNull();
    expect(listWordStats()).toMatchObject([{wrong: 1}]);
    expect(getLevelResult()).toBeUndefined();
  });
});
