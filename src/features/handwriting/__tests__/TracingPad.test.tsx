import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {createTheme, ThemeContext} from '@ui/theme';
import {createI18n} from '@core/i18n';
import {drawStrokes} from '@test/drawStrokes';

import {TracingPad} from '../components/TracingPad';
import {CANVAS_SIZE, type Stroke} from '../logic/stroke';

const DOT = [{x: 5, y: 5}];
const LINE = [
  {x: 10, y: 20},
  {x: 30, y: 40},
  {x: 50, y: 60},
];

function renderPad(strokes: Stroke[], isDisabled = false) {
  const onChangeStrokes = jest.fn();
  render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <ThemeContext value={createTheme('jade', false, 1)}>
          <TracingPad
            isDisabled={isDisabled}
            letter="ກ"
            onChangeStrokes={onChangeStrokes}
            strokes={strokes}
          />
        </ThemeContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  return onChangeStrokes;
}

it('appends a finished stroke to the previous strokes', async () => {
  const onChangeStrokes = renderPad([DOT]);
  await drawStrokes([LINE]);

  expect(onChangeStrokes.mock.calls).toEqual([[[DOT, LINE]]]);
});

it('converts touch positions to canvas units', async () => {
  const onChangeStrokes = renderPad([]);
  await drawStrokes([LINE], CANVAS_SIZE / 4);

  expect(onChangeStrokes).toHaveBeenCalledWith([
    LINE.map(({x, y}) => ({x: x * 4, y: y * 4})),
  ]);
});

it('starts a new stroke after the finger lifts', async () => {
  const onChangeStrokes = renderPad([]);
  await drawStrokes([[...LINE].reverse(), LINE]);

  expect(onChangeStrokes).toHaveBeenLastCalledWith([LINE]);
});

it('removes every stroke on Clear', () => {
  const onChangeStrokes = renderPad([DOT, LINE]);
  fireEvent.press(screen.getByRole('button', {name: 'Clear'}));

  expect(onChangeStrokes).toHaveBeenCalledWith([]);
});

it('ignores drawing while disabled', async () => {
  const onChangeStrokes = renderPad([DOT], true);
  await drawStrokes([LINE]);

  expect(onChangeStrokes).not.toHaveBeenCalled();
});

it('disables Clear while disabled', () => {
  renderPad([DOT], true);

  expect(screen.getByRole('button', {name: 'Clear'})).toBeDisabled();
});
