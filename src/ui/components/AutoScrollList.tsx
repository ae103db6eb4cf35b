import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '@ui/theme';
import {useServices} from '@core/services';

import {listContentStyle} from './Screen';

/** After the user drags the list, it stays where it is for this long. */
const MANUAL_SCROLL_TIMEOUT_MS = 4000;

interface AutoScrollListProps {
  /** The row to keep at the top. */
  activeIndex?: number;
  header?: ReactNode;
  children: ReactElement[];
}

/** A short list that scrolls to the row that is being played. */
export function AutoScrollList({
  activeIndex,
  header,
  children,
}: AutoScrollListProps): ReactElement {
  const {clock} = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const rowOffsets = useRef<number[]>([]);
  const autoScrollResumeMs = useRef(0);

  useEffect(() => {
    const offset = rowOffsets.current[activeIndex ?? -1];
    if (offset !== undefined && clock.now() >= autoScrollResumeMs.current) {
      scrollView.current?.scrollTo({
        y: offset - spacing.sm,
        animated: !isMotionReduced,
      });
    }
  }, [activeIndex, clock, isMotionReduced]);

  const saveRowOffset = (index: number, offset: number): void => {
    if (index === activeIndex && rowOffsets.current[index] === undefined) {
      scrollView.current?.scrollTo({y: offset - spacing.sm, animated: false});
    }
    rowOffsets.current[index] = offset;
  };

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={listContentStyle}
      onScrollBeginDrag={() => {
        autoScrollResumeMs.current = Infinity;
      }}
      onScrollEndDrag={() => {
        autoScrollResumeMs.current = clock.now() + MANUAL_SCROLL_TIMEOUT_MS;
      }}
    >
      {header}
      {children.map((row, index) => (
        <View
          key={row.key}
          onLayout={({nativeEvent}) =>
            saveRowOffset(index, nativeEvent.layout.y)
          }
        >
          {row}
        </View>
      ))}
    </ScrollView>
  );
}
