import Config from 'react-native-config';
import {z} from 'zod';

const DEVELOPMENT_BASE_URL = 'http://localhost:8080';

// z.url() depends on the URL constructor, which in React Native accepts any string.
const baseUrlSchema = z
  .string()
  .trim()
  .regex(/^https?:\/\/[^\s/?#]+[^\s?#]*$/);

/** Returns the server address that was compiled into the app, without a trailing slash. */
export function readApiBaseUrl(isDebugBuild: boolean): string {
  const schema = isDebugBuild
    ? baseUrlSchema.default(DEVELOPMENT_BASE_URL)
    : baseUrlSchema.startsWith('https://');
  const result = schema.safeParse(Config.API_BASE_URL || undefined);
  if (!result.success) {
    const expectedScheme = isDebugBuild ? 'HTTP or HTTPS' : 'HTTPS';
    throw new Error(
      `API_BASE_URL is "${Config.API_BASE_URL ?? ''}"; expected an ${expectedScheme} URL`,
    );
  }
  return result.data.replace(/\/+$/, '');
}
