import {act, fireEvent, screen} from '@testing-library/react-native';

import {getSettingsStore} from '@features/settings';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

async function openDictionary() {
  const services = await renderApp();
  await pressControl('Dictionary', 'tab');
  return services;
}

it('shows the English meaning of a phrase in the English interface', async () => {
  await openDictionary();

  await pressControl(/Basics/);

  expect(screen.getAllByTestId('phrase-row')[0]).toHaveTextContent(/Hello/);
});

it.each([
  ['zh', /^ໝາກມ່ວງ/],
  ['lo', /^芒果/],
])(
  'leads a result with the foreign word in the %s interface',
  async (uiLanguage, expectedStart) => {
    const services = await openDictionary();
    fireEvent.changeText(
      screen.getByLabelText('Search the dictionary'),
      '芒果',
    );

    act(() =>
      getSettingsStore(services)
        .getState()
        .changeSetting('uiLanguage', uiLanguage),
    );
    await advanceTime();

    expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(
      expectedStart,
    );
  },
);
