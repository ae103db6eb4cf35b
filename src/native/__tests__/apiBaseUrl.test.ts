import Config from 'react-native-config';

import {readApiBaseUrl} from '../apiBaseUrl';

jest.mock('react-native-config', () => ({}));

describe('in a debug build', () => {
  it.each([undefined, ''])(
    'defaults to localhost when the value is %p',
    value => {
      Config.API_BASE_URL = value;
      expect(readApiBaseUrl(true)).toBe('http://localhost:8080');
    },
  );

  it('accepts an HTTP address', () => {
    Config.API_BASE_URL = 'http://192.168.1.20:8080';
    expect(readApiBaseUrl(true)).toBe('http://192.168.1.20:8080');
  });

  it('names a value that has no scheme', () => {
    Config.API_BASE_URL = 'localhost:8080';
    expect(() => readApiBaseUrl(true)).toThrow(
      'API_BASE_URL is "localhost:8080"',
    );
  });
});

describe('in a release build', () => {
  it('removes surrounding whitespace and a trailing slash', () => {
    Config.API_BASE_URL = ' https://example.com/champa/\r';
    expect(readApiBaseUrl(false)).toBe('https://example.com/champa');
  });

  it.each([
    undefined,
    '',
    'http://example.com',
    'https://',
    'https://example.com?key=1',
  ])('rejects %p', value => {
    Config.API_BASE_URL = value;
    expect(() => readApiBaseUrl(false)).toThrow('expected an HTTPS URL');
  });
});
