import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {TranslationMethod} from '@core/api';
import type {PhraseTopic} from '@core/dictionary';
import type {Direction} from '@core/text';

/** Tabs hold only their first screen; every task opens on the root stack. */
export type TabParamList = {
  Translate: {text: string; direction: Direction} | undefined;
  Learn: undefined;
  Dictionary: undefined;
  Me: undefined;
};

export interface UnitParams {
  courseId: string;
  unitId: string;
}

export type RootStackParamList = {
  About: undefined;
  Camera: undefined;
  Conversation: undefined;
  Correction: {text: string; direction: Direction};
  /** Opens scrolled to `unitId`. */
  Course: {courseId: string; unitId?: string};
  DailyGoal: undefined;
  Dialogue: UnitParams;
  DictionaryEntry: {entryId: string};
  Downloads: undefined;
  Favourites: undefined;
  FullScreenText: {
    direction: Direction;
    source: string;
    target: string;
    translationMethod?: TranslationMethod;
  };
  History: undefined;
  LevelPlay: {courseId: string; levelId: string};
  PhraseTopic: {topic: PhraseTopic};
  Practice: undefined;
  Progress: undefined;
  SavedPhoto: {translationId: string};
  Settings: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Video: UnitParams & {videoId: string};
  WordCard: UnitParams & {wordIndex: number};
  WordList: UnitParams;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
