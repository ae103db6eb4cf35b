import {findLocalClip} from '@features/audio';
import {getLatestUnitStore, STARTER_COURSE} from '@features/courses';
import {getWordStatsStore} from '@features/progress';
import {loadDictionary} from '@core/dictionary';
import {downloadCannedCourse} from '@test/coursePackage';
import {createTestServices} from '@test/createTestServices';

import {loadPracticePlan} from '../logic/loadPracticePlan';

const [STARTER_UNIT] = STARTER_COURSE.manifest.units;
const OTHER_UNIT = {
  ...STARTER_UNIT,
  id: 'medical-body',
  courseId: 'medical',
  wordIds: STARTER_UNIT.wordIds.slice(-6),
};
let services: ReturnType<typeof createTestServices>;

beforeEach(() => {
  services = createTestServices();
});

async function loadWordIds() {
  return (await loadPracticePlan(services)).words.map(({id}) => id);
}

function getWordStats() {
  return getWordStatsStore(services).getState();
}

it('takes new words from the unit that was studied last', async () => {
  services.api.manifests = [
    {...STARTER_COURSE.manifest, id: 'medical', units: [OTHER_UNIT]},
  ];
  getLatestUnitStore(services).getState().markUnitStudied(OTHER_UNIT);

  expect(await loadWordIds()).toEqual(OTHER_UNIT.wordIds);
});

it('uses the bundled unit when the latest unit is unavailable', async () => {
  services.api.mode = '500';
  getLatestUnitStore(services).getState().markUnitStudied(OTHER_UNIT);

  expect(await loadWordIds()).toEqual(STARTER_UNIT.wordIds.slice(0, 6));
});

it('starts with an added dictionary word, as a new word', async () => {
  const {id} = (await loadDictionary()).findExactEntry('zh-lo', '大象');
  getWordStats().addToPractice(id);

  expect((await loadPracticePlan(services)).words[0]).toMatchObject({
    zh: '大象',
    familiarity: 'new',
  });
});

it('starts the interval of an added word at 1 day', () => {
  getWordStats().addToPractice('word');
  getWordStats().recordAnswers([{wordId: 'word', isCorrect: true}]);

  expect(getWordStats().statsByWordId.word.intervalDays).toBe(1);
});

it('keeps the answers of a studied word that is added', () => {
  getWordStats().recordAnswers([{wordId: 'word', isCorrect: true}]);
  getWordStats().addToPractice('word');

  expect(getWordStats().statsByWordId.word).toMatchObject({
    correct: 1,
    intervalDays: 1,
  });
});

it('skips a due word that is no longer in the dictionary', async () => {
  getWordStats().addToPractice('removed');

  expect(await loadWordIds()).toEqual(STARTER_UNIT.wordIds.slice(0, 6));
});

it('uses the clips of a downloaded package', async () => {
  await downloadCannedCourse(services);

  const [word] = (await loadPracticePlan(services)).words;
  const clip = await findLocalClip(services, word.utterance);

  expect(clip.path).toContain(`/media/clips/${word.id}.m4a`);
});
