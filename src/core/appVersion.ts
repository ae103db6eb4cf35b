// eslint-disable-next-line no-restricted-imports -- package.json is outside every alias.
import {version} from '../../package.json';

export const APP_VERSION: string = version;
