import {fireEvent, screen, within} from '@testing-library/react-native';

import {getHistoryStore} from '@features/history';
import {createI18n} from '@core/i18n';
import {
  CANNED_HEALTH,
  CANNED_SPEECH,
  CANNED_TRANSLATIONS,
} from '@dev/cannedResponses';
import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

const LAO_TRANSLATION = CANNED_TRANSLATIONS['zh-lo'].target;
const UNCERTAIN_SPEECH = {
  status: 'uncertain',
  text: '',
  alternatives: ['示例一', '示例二'],
};
const RECOGNITION_DELAY_MS = 2000;

function getString(language, key) {
  return createI18n(language).t(key);
}

function getHalf(language) {
  return within(screen.getByTestId(`half-${language}`));
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

async function openConversation(services = createTestServices()) {
  jest.spyOn(services.api, 'recognizeSpeech');
  jest.spyOn(services.api, 'translateText');
  await renderApp(services);
  await pressControl('Conversation');
  return services;
}

async function toggleRecording(language) {
  await pressElement(getHalf(language).getByTestId('talk-button'));
}

async function recordTurn(language) {
  await toggleRecording(language);
  await toggleRecording(language);
}

async function typeDraft(language, text) {
  await pressElement(getHalf(language).getByTestId('compose-button'));
  fireEvent.changeText(screen.getByTestId('draft'), text);
}

async function typeTurn(language, text) {
  await typeDraft(language, text);
  await pressControl(getString(language, 'conversation.send'));
}

function delayRecognition(api) {
  const response = {
    status: 'recognized',
    text: CANNED_SPEECH.zh,
    alternatives: [],
  };
  api.recognizeSpeech.mockImplementation(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, RECOGNITION_DELAY_MS, response),
      ),
  );
}

function readHistory(services) {
  const {translationIds, readTranslation} =
    getHistoryStore(services).getState();
  return translationIds.map(readTranslation);
}

describe('empty conversation', () => {
  it('translates a suggested phrase', async () => {
    await openConversation();

    await pressElement(getHalf('zh').getByText('你好'));

    expect(getHalf('lo').getByTestId('turn-text')).toHaveTextContent('ສະບາຍດີ');
  });
});

describe('spoken turn', () => {
  it('is shown to each person in their own language', async () => {
    await openConversation();
    await recordTurn('zh');

    expect(getHalf('zh').getByTestId('turn-text')).toHaveTextContent(
      CANNED_SPEECH.zh,
    );
    expect(getHalf('lo').getByTestId('turn-text')).toHaveTextContent(
      LAO_TRANSLATION,
    );
  });

  it('is played in the language of the listener', async () => {
    const {deviceVoice} = await openConversation();
    deviceVoice.hasVoice.mockResolvedValue(true);
    await recordTurn('zh');

    expect(deviceVoice.speakText).toHaveBeenCalledWith(
      LAO_TRANSLATION,
      'lo',
      'normal',
    );
  });

  it('is saved to history', async () => {
    const services = await openConversation();
    await recordTurn('lo');

    expect(readHistory(services)).toMatchObject([
      {mode: 'conversation', direction: 'lo-zh', source: CANNED_SPEECH.lo},
    ]);
  });

  it('leaves no clip behind', async () => {
    const {files} = await openConversation();
    await recordTurn('zh');

    expect(await files.listDirectory('/cache/recordings')).toEqual([]);
  });

  it('is replayed by a press after a later turn', async () => {
    const {deviceVoice} = await openConversation();
    deviceVoice.hasVoice.mockResolvedValue(true);
    await recordTurn('zh');
    await recordTurn('lo');
    await pressElement(getHalf('lo').getAllByTestId('turn')[0]);

    expect(deviceVoice.speakText).toHaveBeenLastCalledWith(
      LAO_TRANSLATION,
      'lo',
      'normal',
    );
  });

  it.each([
    ['the other person records', () => toggleRecording('lo')],
    ['the app is in the background', () => changeAppState('background')],
  ])('is shown but not played while %s', async (_, enterState) => {
    const {api, audioPlayer} = await openConversation();
    delayRecognition(api);
    await recordTurn('zh');
    await enterState();
    await advanceTime(RECOGNITION_DELAY_MS);

    expect(getHalf('lo').getByTestId('turn')).toBeVisible();
    expect(audioPlayer.playFile).not.toHaveBeenCalled();
  });

  it('is dropped when the screen closes first', async () => {
    const services = await openConversation();
    delayRecognition(services.api);
    await recordTurn('zh');
    await pressControl('Close');
    await advanceTime(RECOGNITION_DELAY_MS);

    expect(readHistory(services)).toEqual([]);
  });
});

describe('recognition', () => {
  it('translates nothing when the text is empty', async () => {
    const {api} = await openConversation();
    api.mode = 'empty';
    await recordTurn('lo');

    expect(
      getHalf('lo').getByText(getString('lo', 'recording.noSpeech')),
    ).toBeVisible();
    expect(api.translateText).not.toHaveBeenCalled();
  });

  it('removes its empty result when the other person takes a turn', async () => {
    const {api} = await openConversation();
    api.mode = 'empty';
    await recordTurn('lo');
    api.mode = 'success';
    await recordTurn('zh');

    expect(
      screen.queryByText(getString('lo', 'recording.noSpeech')),
    ).toBeNull();
  });

  it('offers alternatives to the speaker alone and plays none', async () => {
    const {api, audioPlayer} = await openConversation();
    api.recognizeSpeech.mockResolvedValue(UNCERTAIN_SPEECH);
    await recordTurn('zh');

    expect(getHalf('zh').getAllByRole('button', {name: /示例/})).toHaveLength(
      2,
    );
    expect(getHalf('lo').queryByText(/示例/)).toBeNull();
    expect(audioPlayer.playFile).not.toHaveBeenCalled();
  });

  it('translates the chosen alternative', async () => {
    const services = await openConversation();
    services.api.recognizeSpeech.mockResolvedValue(UNCERTAIN_SPEECH);
    await recordTurn('zh');
    await pressControl('示例二');

    expect(readHistory(services)).toMatchObject([{source: '示例二'}]);
  });

  it('says that it knows everyday phrases only in a language without dictation', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.api, 'fetchHealth')
      .mockResolvedValue({...CANNED_HEALTH, dictationLanguages: ['zh']});
    await openConversation(services);

    expect(
      screen.getByText(getString('lo', 'conversation.phrasesOnly')),
    ).toBeVisible();
    expect(
      screen.queryByText(getString('zh', 'conversation.phrasesOnly')),
    ).toBeNull();
  });
});

describe('failure', () => {
  it.each(['zh', 'lo'])(
    'is explained to a %s speaker in that language',
    async language => {
      const {api} = await openConversation();
      api.mode = '500';
      await recordTurn(language);

      expect(
        getHalf(language).getByText(getString(language, 'errors.connection')),
      ).toBeVisible();
    },
  );

  it('keeps the clip for Retry, also after a turn of the other person', async () => {
    const services = await openConversation();
    services.api.mode = '500';
    await recordTurn('zh');
    services.api.mode = 'success';
    await recordTurn('lo');
    await pressControl(getString('zh', 'common.retry'));

    expect(readHistory(services)[0].source).toBe(CANNED_SPEECH.zh);
  });

  it('retries only the translation of recognised text', async () => {
    const {api} = await openConversation();
    api.translateText.mockRejectedValueOnce(new Error('connection was reset'));
    await recordTurn('zh');
    await pressControl(getString('zh', 'common.retry'));

    expect(getHalf('lo').getByText(LAO_TRANSLATION)).toBeVisible();
    expect(api.recognizeSpeech).toHaveBeenCalledTimes(1);
  });

  it('saves nothing when no word could be translated', async () => {
    const services = await openConversation();
    services.api.mode = 'empty';
    await typeTurn('zh', '饕餮');

    expect(
      screen.getByText(getString('zh', 'translate.untranslatedTitle')),
    ).toBeVisible();
    expect(readHistory(services)).toEqual([]);
  });
});

describe('composer', () => {
  it('translates a picked phrase without the server', async () => {
    const {api} = await openConversation();
    await typeDraft('zh', '多少钱');
    await pressElement(screen.getAllByTestId('phrase-choice')[0]);

    expect(getHalf('zh').getByTestId('turn-text')).toHaveTextContent(/多少钱/);
    expect(api.translateText).not.toHaveBeenCalled();
  });

  it('follows the script of text typed on the other half', async () => {
    const services = await openConversation();
    await typeTurn('zh', CANNED_SPEECH.lo);

    expect(readHistory(services)).toMatchObject([{direction: 'lo-zh'}]);
  });

  it.each([
    ['blank', ' \u200B'],
    ['too long', '字'.repeat(501)],
  ])('sends no text that is %s', async (_, text) => {
    const {api} = await openConversation();
    await typeDraft('zh', text);
    fireEvent(screen.getByTestId('draft'), 'submitEditing');
    await advanceTime();

    expect(api.translateText).not.toHaveBeenCalled();
  });

  it('keeps a draft when it is closed', async () => {
    await openConversation();
    await typeDraft('zh', '我想');
    await pressControl(getString('zh', 'common.close'));
    await pressElement(getHalf('zh').getByTestId('compose-button'));

    expect(screen.getByTestId('draft')).toHaveDisplayValue('我想');
  });

  it('faces the person opposite until they type', async () => {
    const rotatedStyle = {transform: [{rotate: '180deg'}]};
    await openConversation();
    await typeDraft('lo', '');
    expect(screen.getByTestId('composer')).toHaveStyle(rotatedStyle);

    fireEvent(screen.getByTestId('draft'), 'focus');
    expect(screen.getByTestId('composer')).not.toHaveStyle(rotatedStyle);
  });
});

it('rotates the Chinese half after the sides are swapped', async () => {
  await openConversation();
  await pressControl('Swap sides');

  expect(getHalf('zh').getByTestId('side-top')).toHaveStyle({
    transform: [{rotate: '180deg'}],
  });
});
