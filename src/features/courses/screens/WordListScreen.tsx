import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {createLaoUtterance} from '@features/audio';
import {
  Button,
  CardSegment,
  listContentStyle,
  Screen,
  TopBar,
} from '@ui/components';
import {getTitles} from '@core/api';
import {useUiLanguage} from '@core/i18n';
import type {RootScreenProps} from '@core/navigation';

import {type LoadedUnit, UnitLoader} from '../components/UnitLoader';
import {WordRow} from '../components/WordRow';
import {selectWords} from '../logic/courseContent';
import {useWordStudyTimer} from '../logic/useWordStudyTimer';

function WordList({course, unit}: LoadedUnit): ReactElement {
  const {t} = useTranslation();
  const language = useUiLanguage();
  const navigation = useNavigation();
  const markActivity = useWordStudyTimer(unit);
  const words = selectWords(course.manifest, unit.wordIds);
  const openCard = (wordIndex: number): void =>
    navigation.navigate('WordCard', {
      courseId: unit.courseId,
      unitId: unit.id,
      wordIndex,
    });

  return (
    <Screen
      isScrollable={false}
      header={<TopBar title={getTitles(unit)[language]} />}
      footer={
        <Button
          icon="style"
          label={t('courses.studyCards')}
          onPress={() => openCard(0)}
        />
      }
    >
      <FlatList
        contentContainerStyle={listContentStyle}
        data={words}
        renderItem={({item: word, index}) => (
          <CardSegment index={index} count={words.length}>
            <WordRow
              word={word}
              utterance={createLaoUtterance(word)}
              onPress={() => openCard(index)}
              onPlay={markActivity}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

export function WordListScreen({
  route,
}: RootScreenProps<'WordList'>): ReactElement {
  const {t} = useTranslation();
  return (
    <UnitLoader
      {...route.params}
      title={t('courses.wordList')}
      renderScreen={loadedUnit => <WordList {...loadedUnit} />}
    />
  );
}
