import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {getHistoryStore} from '@features/history';
import {CANNED_PHOTO} from '@dev/cannedResponses';
import {changeAppState} from '@test/appState';
import {createTestServices} from '@test/createTestServices';
import {advanceTime, pressControl, renderApp} from '@test/renderApp';

const [BLOCK] = CANNED_PHOTO.blocks;

async function openCamera({
  mode = 'success',
  permissionStatus = 'granted',
  blocks,
} = {}) {
  const services = createTestServices();
  services.api.mode = mode;
  services.permissions.statuses.camera = permissionStatus;
  jest.spyOn(services.api, 'translatePhoto');
  if (blocks) {
    services.api.translatePhoto.mockResolvedValue({blocks});
  }
  await renderApp(services);
  await pressControl('Camera');
  return services;
}

async function takePhoto() {
  fireEvent(screen.getByTestId('viewfinder'), 'ready', {hasTorch: true});
  await pressControl('Take photo');
}

async function translatePhoto(options) {
  const services = await openCamera(options);
  await takePhoto();
  return services;
}

describe('viewfinder', () => {
  it('starts once the permission prompt is accepted', async () => {
    const {permissions} = await openCamera({permissionStatus: 'undetermined'});
    expect(screen.queryByTestId('viewfinder')).toBeNull();

    await act(async () => permissions.answerPrompt('granted'));
    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  it('links to Settings when the camera is denied', async () => {
    const {permissions} = await openCamera({permissionStatus: 'denied'});
    await pressControl('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('translates a picked photo when the camera is denied', async () => {
    await openCamera({permissionStatus: 'denied'});
    await pressControl('Choose a photo');

    expect(screen.getAllByTestId('block-row')).toHaveLength(2);
  });

  it('stays open when the picker is dismissed', async () => {
    const {camera} = await openCamera();
    camera.pickPhoto.mockResolvedValue(undefined);
    await pressControl('Choose a photo');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  it('reports a file that is not an image', async () => {
    const {camera} = await openCamera();
    camera.scalePhoto.mockRejectedValue(new Error('cannot decode the image'));
    await pressControl('Choose a photo');

    expect(screen.getByText('Couldn’t open that photo')).toBeOnTheScreen();
  });

  it('switches the torch on', async () => {
    await openCamera();
    fireEvent(screen.getByTestId('viewfinder'), 'ready', {hasTorch: true});
    await pressControl('Torch', 'switch');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
  });

  it('releases the camera in the background', async () => {
    await openCamera();
    await changeAppState('background');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', false);
  });

  it('restarts on Retry after a camera error', async () => {
    await openCamera();
    fireEvent(screen.getByTestId('viewfinder'), 'error');
    await pressControl('Retry');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });
});

describe('upload', () => {
  it('replaces the original with a copy of at most 1600 px', async () => {
    const {camera, files} = await translatePhoto();
    const [originalPath, maxPixels] = camera.scalePhoto.mock.calls[0];

    expect(maxPixels).toBe(1600);
    expect(await files.exists(originalPath)).toBe(false);
  });

  it('sends the chosen direction', async () => {
    const {api} = await openCamera();
    await pressControl('Swap languages');
    await takePhoto();

    expect(api.translatePhoto.mock.calls[0][0].direction).toBe('lo-zh');
  });

  it('shows its progress', async () => {
    const {api} = await translatePhoto({mode: 'timeout'});
    act(() => api.translatePhoto.mock.calls[0][1].onProgress(0.4));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});
  });

  it('is aborted by Cancel', async () => {
    const {api} = await translatePhoto({mode: 'timeout'});
    await pressControl('Cancel');

    expect(api.translatePhoto.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it('is retried with the same photo', async () => {
    const {api, camera} = await translatePhoto({mode: '500'});
    api.mode = 'success';
    await pressControl('Retry');

    expect(screen.getAllByTestId('block-row')).toHaveLength(2);
    expect(camera.scalePhoto).toHaveBeenCalledTimes(1);
  });

  it('leaves no temporary file after Retake', async () => {
    const {files} = await translatePhoto();
    await pressControl('Retake');

    expect(await files.listDirectory('/cache/images')).toEqual([]);
  });
});

describe('result', () => {
  it('says when no text was found', async () => {
    await translatePhoto({mode: 'empty'});

    expect(screen.getByText('No text found')).toBeVisible();
  });

  it('highlights the row of a pressed box', async () => {
    await translatePhoto();
    await pressControl('Text 2');

    expect(screen.getByRole('button', {name: /糯米饭/})).toBeSelected();
  });

  it('highlights the box of a pressed row', async () => {
    await translatePhoto();
    await pressControl(/糯米饭/);

    expect(screen.getByRole('button', {name: 'Text 2'})).toBeSelected();
  });

  it('draws the translations over the photo', async () => {
    await translatePhoto();
    await pressControl('Text overlay', 'switch');

    expect(screen.getByRole('button', {name: 'Text 1'})).toHaveTextContent(
      BLOCK.targetText,
    );
  });

  it('plays a translation in its own language', async () => {
    const {deviceVoice} = await translatePhoto();
    deviceVoice.hasVoice.mockResolvedValue(true);
    await pressControl('Play');

    expect(deviceVoice.speakText).toHaveBeenCalledWith(
      BLOCK.targetText,
      'zh',
      'normal',
    );
  });

  it('copies a translation', async () => {
    const {clipboard} = await translatePhoto();
    await pressControl('Text 1');
    await pressControl('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(BLOCK.targetText);
  });

  it('opens a source text in Translate and returns to the photo', async () => {
    await translatePhoto();
    await pressControl('Text 1');
    await pressControl('Edit in Translate');
    await advanceTime();
    expect(screen.getByDisplayValue(BLOCK.sourceText)).toBeVisible();

    await pressControl('Back');
    expect(screen.getAllByTestId('block-row')).toHaveLength(2);
  });

  it('labels a block that cannot be read, without a play button', async () => {
    await translatePhoto({
      blocks: [
        {
          ...BLOCK,
          sourceLanguage: 'unsupported',
          sourceText: '',
          targetText: '',
        },
      ],
    });
    const row = within(screen.getByTestId('block-row'));

    expect(row.getByText('Can’t translate this text')).toBeVisible();
    expect(row.queryByRole('button', {name: 'Play'})).toBeNull();
  });

  it('names the words that were not translated', async () => {
    await translatePhoto({blocks: [{...BLOCK, unknownWords: ['ປີ້ງ']}]});

    expect(screen.getByText('Not translated: ປີ້ງ')).toBeVisible();
  });

  it('translates English again when the direction is swapped', async () => {
    const {api} = await translatePhoto({
      blocks: [{...BLOCK, sourceLanguage: 'en'}],
    });
    await pressControl('Swap languages');

    expect(
      api.translatePhoto.mock.calls.map(([request]) => request.direction),
    ).toEqual(['zh-lo', 'lo-zh']);
  });

  it('saves a photo to history once', async () => {
    const services = await translatePhoto();
    await pressControl('Save to history');
    await pressControl('Saved');

    expect(getHistoryStore(services).getState().translationIds).toHaveLength(1);
  });

  it('reports a failed save and allows another attempt', async () => {
    const {files} = await translatePhoto();
    jest.spyOn(files, 'copyFile').mockRejectedValue(new Error('disk is full'));
    await pressControl('Save to history');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save to history'})).toBeEnabled();
  });

  it('lists the saved blocks when a restored backup lacks the photo', async () => {
    const {files} = await translatePhoto();
    await pressControl('Save to history');
    await files.removePath('/files/photos');
    await pressControl('Back');
    await pressControl('Me', 'tab');
    await pressControl(/History/);
    await pressControl(/烤鸡/);

    expect(screen.getByText(/no longer on this phone/)).toBeVisible();
    expect(screen.getAllByTestId('block-row')).toHaveLength(2);
  });
});
