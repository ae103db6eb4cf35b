import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {useAudio} from '@features/audio';
import {
  BackButton,
  Button,
  listContentStyle,
  ProgressBar,
  RoundButton,
  Screen,
  Text,
} from '@ui/components';
import {SCREEN_GUTTER, spacing} from '@ui/theme';
import type {RootScreenProps} from '@core/navigation';

import {type LoadedUnit, UnitLoader} from '../components/UnitLoader';
import {WordDetails} from '../components/WordDetails';
import {selectWords} from '../logic/courseContent';
import {useWordStudyTimer} from '../logic/useWordStudyTimer';

interface PageProps {
  pageIndex: number;
  pageCount: number;
}

function PagerHeader({pageIndex, pageCount}: PageProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, styles.header]}>
      <BackButton />
      <ProgressBar
        progress={(pageIndex + 1) / pageCount}
        label={t('courses.wordList')}
        style={styles.fill}
      />
      <Text isBold color="textMuted">{`${pageIndex + 1} / ${pageCount}`}</Text>
    </View>
  );
}

function PagerButtons({
  pageIndex,
  pageCount,
  onSelect,
}: PageProps & {onSelect: (index: number) => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLastPage = pageIndex === pageCount - 1;
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-left"
        label={t('courses.previousWord')}
        variant="raised"
        disabled={pageIndex === 0}
        onPress={() => onSelect(pageIndex - 1)}
      />
      <Button
        label={t(isLastPage ? 'courses.finish' : 'courses.nextWord')}
        onPress={isLastPage ? navigation.goBack : () => onSelect(pageIndex + 1)}
        style={styles.fill}
      />
    </View>
  );
}

function WordPager({
  course,
  unit,
  initialIndex,
}: LoadedUnit & {initialIndex: number}): ReactElement {
  const words = selectWords(course.manifest, unit.wordIds);
  const markActivity = useWordStudyTimer(unit);
  const stopAudio = useAudio(state => state.stopAudio);
  const list = useRef<FlatList>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const {width} = useWindowDimensions();
  const pageProps = {pageIndex, pageCount: words.length};

  const updatePageIndex = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (index !== pageIndex && words[index]) {
      setPageIndex(index);
      markActivity();
      stopAudio();
    }
  };

  return (
    <Screen
      isScrollable={false}
      header={<PagerHeader {...pageProps} />}
      footer={
        <PagerButtons
          {...pageProps}
          onSelect={index => list.current?.scrollToIndex({index})}
        />
      }
    >
      <FlatList
        ref={list}
        data={words}
        getItemLayout={(_, index) => ({
          index,
          length: width,
          offset: index * width,
        })}
        horizontal
        initialNumToRender={1}
        initialScrollIndex={initialIndex}
        onScroll={updatePageIndex}
        pagingEnabled
        renderItem={({item: word, index}) => (
          <ScrollView
            aria-hidden={index !== pageIndex}
            contentContainerStyle={[listContentStyle, styles.page]}
            style={{width}}
          >
            <WordDetails word={word} onPlay={markActivity} />
          </ScrollView>
        )}
        showsHorizontalScrollIndicator={false}
        testID="word-pager"
        windowSize={3}
      />
    </Screen>
  );
}

export function WordCardScreen({
  route,
}: RootScreenProps<'WordCard'>): ReactElement {
  const {t} = useTranslation();
  const {wordIndex, ...unitParams} = route.params;
  return (
    <UnitLoader
      {...unitParams}
      title={t('courses.wordList')}
      renderScreen={loadedUnit => (
        <WordPager {...loadedUnit} initialIndex={wordIndex} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  header: {minHeight: 68, paddingLeft: spacing.xs, paddingRight: SCREEN_GUTTER},
  fill: {flex: 1},
  page: {gap: spacing.md},
});
