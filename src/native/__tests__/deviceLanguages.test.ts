import {getDeviceLanguageCodes} from '../deviceLanguages';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'zh', languageTag: 'zh-Hans-CN'},
    {languageCode: 'lo', languageTag: 'lo-LA'},
  ],
}));

it('lists language codes in the order of preference', () => {
  expect(getDeviceLanguageCodes()).toEqual(['zh', 'lo']);
});
