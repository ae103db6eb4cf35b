import {CANNED_MANIFEST} from '@dev/cannedCourse';
import {pressControl} from '@test/renderApp';
import {renderCourse} from '@test/renderCourse';

async function openDialogue() {
  const services = await renderCourse();
  await pressControl(/^Dialogue/);
  return services;
}

it('plays every line in order', async () => {
  const fetchAudio = jest.spyOn((await openDialogue()).api, 'fetchAudio');

  await pressControl('Play all');

  expect(fetchAudio.mock.calls.map(([{text}]) => text)).toEqual(
    CANNED_MANIFEST.units[0].dialogue.map(line => line.lao),
  );
});

it.each(['Stop', 'Back'])('plays no further line after %s', async name => {
  const {audioPlayer} = await openDialogue();
  audioPlayer.playFile.mockImplementation(
    () =>
      new Promise(resolve =>
        audioPlayer.stopPlayback.mockImplementation(resolve),
      ),
  );
  await pressControl('Play all');

  await pressControl(name);

  expect(audioPlayer.playFile).toHaveBeenCalledTimes(1);
});

it('stops at the first line that fails', async () => {
  const {audioPlayer} = await openDialogue();
  audioPlayer.playFile.mockRejectedValue(new Error('decoder failed'));

  await pressControl('Play all');

  expect(audioPlayer.playFile).toHaveBeenCalledTimes(1);
});
