import {getRecentLookupsStore} from '@features/dictionary';
import {getFavouritesStore} from '@features/favourites';
import {getHistoryStore} from '@features/history';
import {
  getGoalStore,
  getLevelResultsStore,
  getStudyStore,
  getWordStatsStore,
} from '@features/progress';
import {getSettingsStore} from '@features/settings';

import fixture from '../fixtures/storage/core.json';
import {createServicesFromFixture} from '../storageFixture';

it.each([
  ['settings/fontScale', getSettingsStore, state => state.fontScale],
  ['settings/theme', getSettingsStore, state => state.theme],
  ['settings/mode', getSettingsStore, state => state.mode],
  ['settings/uiLanguage', getSettingsStore, state => state.uiLanguage],
  [
    'settings/hasCompletedWelcome',
    getSettingsStore,
    state => state.hasCompletedWelcome,
  ],
  ['recentLookups', getRecentLookupsStore, state => state.entryIds],
  [
    'translations/t1',
    getHistoryStore,
    state => state.readTranslation(state.translationIds[0]),
  ],
  ['favourites/f1', getFavouritesStore, state => state.favourites[0]],
  ['goal', getGoalStore, state => state.goal],
  [
    'studyDays/2027-01-09',
    getStudyStore,
    state => state.daysByDate['2027-01-09'],
  ],
  [
    'studyEvents/e1',
    getStudyStore,
    state => state.readEvent(state.listEventIds()[0]),
  ],
  [
    'levelResults/travel-greetings-level-1',
    getLevelResultsStore,
    state => state.resultsByLevelId['travel-greetings-level-1'],
  ],
  ['wordStats/entry1', getWordStatsStore, state => state.statsByWordId.entry1],
])('opens the stored %s whole', (key, getStore, selectRecord) => {
  const state = getStore(createServicesFromFixture(fixture)).getState();

  expect(selectRecord(state)).toEqual(fixture[key].data);
});

it('keeps the other settings when one is unreadable', () => {
  const services = createServicesFromFixture({
    ...fixture,
    'settings/theme': {version: 1, data: 'violet'},
  });

  expect(getSettingsStore(services).getState()).toMatchObject({
    theme: 'jade',
    fontScale: 1.3,
  });
});
