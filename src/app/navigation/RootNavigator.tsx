import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {useAudio} from '@features/audio';
import {CameraScreen, SavedPhotoScreen} from '@features/camera';
import {ConversationScreen} from '@features/conversation';
import {
  CourseScreen,
  DialogueScreen,
  WordCardScreen,
  WordListScreen,
} from '@features/courses';
import {DictionaryEntryScreen, PhraseTopicScreen} from '@features/dictionary';
import {DownloadsScreen} from '@features/downloads';
import {FavouritesScreen} from '@features/favourites';
import {HistoryScreen} from '@features/history';
import {LevelPlayScreen} from '@features/levels';
import {ProgressScreen} from '@features/me';
import {PracticeScreen} from '@features/practice';
import {DailyGoalScreen} from '@features/progress';
import {AboutScreen, SettingsScreen} from '@features/settings';
import {CorrectionScreen, FullScreenTextScreen} from '@features/translate';
import {VideoScreen} from '@features/video';
import {useTheme} from '@ui/theme';
import type {RootStackParamList} from '@core/navigation';

import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back, which competes with a screen's own horizontal drags. */
const EDGE_SWIPE_OPTIONS = {fullScreenGestureEnabled: false};

export function RootNavigator(): ReactElement {
  const {colors, isNight} = useTheme();
  const stopAudio = useAudio(state => state.stopAudio);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isNight,
    colors: {...DefaultTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenListeners={{blur: stopAudio, beforeRemove: stopAudio}}
        screenOptions={{headerShown: false}}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen
          name="Conversation"
          component={ConversationScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Correction" component={CorrectionScreen} />
        <Stack.Screen name="Course" component={CourseScreen} />
        <Stack.Screen name="DailyGoal" component={DailyGoalScreen} />
        <Stack.Screen name="Dialogue" component={DialogueScreen} />
        <Stack.Screen
          name="DictionaryEntry"
          component={DictionaryEntryScreen}
        />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Favourites" component={FavouritesScreen} />
        <Stack.Screen name="FullScreenText" component={FullScreenTextScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="LevelPlay"
          component={LevelPlayScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="PhraseTopic" component={PhraseTopicScreen} />
        <Stack.Screen
          name="Practice"
          component={PracticeScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen
          name="SavedPhoto"
          component={SavedPhotoScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="Video"
          component={VideoScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen
          name="WordCard"
          component={WordCardScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="WordList" component={WordListScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
