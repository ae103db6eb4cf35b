export {getSettingsStore, useSettings} from './logic/settingsStore';
export {AboutScreen} from './screens/AboutScreen';
export {SettingsScreen} from './screens/SettingsScreen';
export {WelcomeScreen} from './screens/WelcomeScreen';
