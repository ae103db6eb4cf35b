import {render, screen} from '@testing-library/react-native';

import {getFavouritesStore} from '@features/favourites';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

import {App} from '../App';

async function renderFirstRun(deviceLanguageCodes) {
  jest.useFakeTimers();
  render(<App services={createTestServices({deviceLanguageCodes})} />);
  await advanceTime();
}

it('welcomes the user in the first device language that it supports', async () => {
  await renderFirstRun(['th', 'zh', 'en']);

  expect(screen.getByText('欢迎使用占芭')).toBeVisible();
});

it('starts from Lao for a user who chooses the Lao interface', async () => {
  await renderFirstRun(['en']);

  await pressControl('ລາວ', 'radio');
  await pressControl('ເລີ່ມໃຊ້');

  expect(screen.getByTestId('source-language')).toHaveTextContent('ລາວ');
});

it('recovers from a render error on Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  getFavouritesStore(services).setState({favourites: null});
  await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  getFavouritesStore(services).setState({favourites: []});

  await pressControl('Retry');

  expect(screen.getByLabelText('Text to translate')).toBeVisible();
});
