import {fireEvent, screen} from '@testing-library/react-native';

import {getHistoryStore} from '@features/history';
import {CANNED_TRANSLATIONS} from '@dev/cannedResponses';
import {FakeTranslationApi} from '@dev/FakeTranslationApi';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

const NEW_SENTENCE = '他们后天去工厂';
const CANNED = CANNED_TRANSLATIONS['zh-lo'];

async function renderWithApi(mode = 'success') {
  const api = new FakeTranslationApi(mode);
  jest.spyOn(api, 'translateText');
  return renderApp(createTestServices({api}));
}

async function typeText(text, pauseMs = 600) {
  fireEvent.changeText(screen.getByLabelText('Text to translate'), text);
  await advanceTime(pauseMs);
}

function listHistorySources(services) {
  const {translationIds, readTranslation} =
    getHistoryStore(services).getState();
  return translationIds.map(id => readTranslation(id).source);
}

describe('requests', () => {
  it('sends one request, 600 ms after the last keystroke', async () => {
    const {api} = await renderWithApi();

    await typeText('他们后天', 599);
    await typeText(NEW_SENTENCE, 599);
    expect(api.translateText).not.toHaveBeenCalled();
    await advanceTime(1);
    expect(api.translateText).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['blank text', ' \u200B '],
    ['text over the limit', '好'.repeat(501)],
  ])('sends nothing for %s', async (_, text) => {
    const {api} = await renderWithApi();

    await typeText(text);

    expect(api.translateText).not.toHaveBeenCalled();
  });

  it('says how much of an over-long text to remove', async () => {
    await renderWithApi();

    await typeText('好'.repeat(503));

    expect(
      screen.getByText('The limit is 500 characters. Remove 3.'),
    ).toBeVisible();
  });

  it('never replaces a result with a slower, earlier response', async () => {
    const {api} = await renderWithApi();
    api.translateText.mockImplementationOnce(
      () =>
        new Promise(resolve =>
          setTimeout(resolve, 5000, {...CANNED, target: 'ຊ້າ'}),
        ),
    );

    await typeText('他们后天');
    await typeText(NEW_SENTENCE, 6000);

    expect(screen.getByTestId('result-text')).toHaveTextContent(CANNED.target);
  });

  it('translates a stored phrase in Traditional characters without a request', async () => {
    const {api} = await renderWithApi('500');

    await typeText('多少錢');

    expect(screen.getByText('Common phrase')).toBeVisible();
    expect(api.translateText).not.toHaveBeenCalled();
  });
});

describe('direction', () => {
  it('switches for Lao input and says so', async () => {
    await renderWithApi();

    await typeText('ສະບາຍດີ');

    expect(screen.getByTestId('source-language')).toHaveTextContent('Lao');
    expect(
      screen.getByText('Now translating Lao into Chinese'),
    ).toBeOnTheScreen();
  });

  it('switches for Lao input that has more Latin letters than Lao ones', async () => {
    await renderWithApi();

    await typeText('ມີ iPhone ບໍ່');

    expect(screen.getByTestId('source-language')).toHaveTextContent('Lao');
  });

  it('moves the result into the input on a swap', async () => {
    await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Swap languages');

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
      CANNED.target,
    );
  });
});

describe('failures', () => {
  it.each(['timeout', '500'])(
    'keeps the input and shows the connection message in %s mode',
    async mode => {
      await renderWithApi(mode);

      await typeText(NEW_SENTENCE, 11_000);

      expect(screen.getByText('Translation needs a connection')).toBeVisible();
      expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
        NEW_SENTENCE,
      );
    },
  );

  it.each(['timeout', '500', 'empty'])(
    'saves nothing in %s mode',
    async mode => {
      const services = await renderWithApi(mode);

      await typeText(NEW_SENTENCE, 11_000);

      expect(listHistorySources(services)).toEqual([]);
    },
  );

  it('translates on Retry', async () => {
    const {api} = await renderWithApi('500');
    await typeText(NEW_SENTENCE);
    api.mode = 'success';

    await pressControl('Retry');

    expect(screen.getByTestId('result-text')).toHaveTextContent(CANNED.target);
  });
});

describe('history', () => {
  it('keeps one row for a sentence typed with pauses and unfinished pinyin', async () => {
    const services = await renderWithApi();

    for (const text of ['他们', "他们hou'tian", '他们后天', NEW_SENTENCE]) {
      await typeText(text);
    }

    expect(listHistorySources(services)).toEqual([NEW_SENTENCE]);
  });

  it('starts a new row for a different sentence', async () => {
    const services = await renderWithApi();

    await typeText('我们');
    await typeText('他们');

    expect(listHistorySources(services)).toEqual(['他们', '我们']);
  });

  it.each([
    ['clearing the input', () => pressControl('Clear text')],
    ['copying the result', () => pressControl('Copy')],
    [
      'leaving the screen',
      () =>
        pressControl('Me', 'tab').then(() => pressControl('Translate', 'tab')),
    ],
  ])('starts a new row after %s', async (_, interruptTyping) => {
    const services = await renderWithApi();
    await typeText('他们');

    await interruptTyping();
    await typeText(NEW_SENTENCE);

    expect(listHistorySources(services)).toEqual([NEW_SENTENCE, '他们']);
  });
});

describe('word chips', () => {
  it.each([
    [24, 24],
    [25, 0],
  ])(
    'gives a result of %i words %i chips',
    async (wordCount, expectedCount) => {
      const {api} = await renderWithApi();
      const tokens = Array(wordCount).fill({source: '好', target: 'ດີ'});
      api.translateText.mockResolvedValue({...CANNED, tokens});

      await typeText(NEW_SENTENCE);

      expect(screen.queryAllByText('ດີ 好')).toHaveLength(expectedCount);
    },
  );
});

describe('result actions', () => {
  it('copies the translation', async () => {
    const {clipboard} = await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(CANNED.target);
  });

  it('marks a machine translation that is shown full screen', async () => {
    await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Show full screen');

    expect(screen.queryByLabelText('Text to translate')).toBeNull();
    expect(screen.getByText('Machine translation')).toBeVisible();
  });

  it('shares the translation as text', async () => {
    const {share} = await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Share');
    await pressControl('Text');

    expect(share.shareText).toHaveBeenCalledWith(CANNED.target);
  });

  it('shares audio as an .m4a in the cache directory', async () => {
    const {share} = await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Share');
    await pressControl(/Audio/);

    expect(share.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/^\/cache\/.*\.m4a$/),
      'audio/mp4',
    );
  });

  it('hides audio sharing when no file can be obtained', async () => {
    await renderWithApi('500');
    await typeText('谢谢');

    await pressControl('Share');

    expect(screen.getByText(/only text can be shared/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Audio/})).toBeNull();
  });

  it('shows the notice of a missing Lao voice only once', async () => {
    await renderWithApi();
    await typeText(NEW_SENTENCE);

    await pressControl('Play');
    expect(screen.getByText(/no Lao voice/)).toBeOnTheScreen();
    await advanceTime(10_000);
    await pressControl('Play');
    expect(screen.queryByText(/no Lao voice/)).toBeNull();
  });

  it('stops the sound on leaving the screen', async () => {
    const {audioPlayer} = await renderWithApi();
    audioPlayer.playFile.mockReturnValue(new Promise(() => {}));
    await typeText(NEW_SENTENCE);
    await pressControl('Play');
    audioPlayer.stopPlayback.mockClear();

    await pressControl('Me', 'tab');

    expect(audioPlayer.stopPlayback).toHaveBeenCalled();
  });
});
