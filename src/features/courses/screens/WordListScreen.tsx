import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {createLaoUtterance} from '@features/audio';
import {CardSegment, listContentStyle} from '@ui/components';
import type {RootScreenProps} from '@core/navigation';

import {UnitListFrame} from '../components/UnitListFrame';
import {type LoadedUnit, UnitLoader} from '../components/UnitLoader';
import {WordRow} from '../components/WordRow';
import {selectWords} from '../logic/courseContent';
import {useWordStudyTimer} from '../logic/useWordStudyTimer';

function WordList({course, unit}: LoadedUnit): ReactElement {
  const {t} = useTranslation();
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
    <UnitListFrame
      unit={unit}
      action={{
        icon: 'style',
        label: t('courses.studyCards'),
        onPress: () => openCard(0),
      }}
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
    </UnitListFrame>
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
