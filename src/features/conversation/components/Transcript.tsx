import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import {spacing, useIsSingleColumn} from '@ui/theme';
import type {Language} from '@core/text';

import type {Turn} from '../logic/turn';
import type {Side} from './sides';
import {TurnView} from './TurnView';

interface TranscriptItemProps {
  /** Receives the vertical offset of the item when it is first laid out. */
  onAppear: (offset: number) => void;
  minHeight: number;
  children: ReactNode;
}

function TranscriptItem({
  onAppear,
  minHeight,
  children,
}: TranscriptItemProps): ReactElement {
  const hasAppearedRef = useRef(false);
  const reportFirstLayout = (event: LayoutChangeEvent): void => {
    if (!hasAppearedRef.current) {
      hasAppearedRef.current = true;
      onAppear(event.nativeEvent.layout.y);
    }
  };
  return (
    <View onLayout={reportFirstLayout} style={{minHeight}}>
      {children}
    </View>
  );
}

interface TranscriptProps {
  turns: Turn[];
  language: Language;
  side: Side;
  header: ReactNode;
  /** Shown while there is no turn and no status. */
  placeholder: ReactNode;
  /** Shown after the turns, and scrolled into view whenever its key changes. */
  status: ReactElement | undefined;
}

/** The scrolling part of a half. It scrolls to the start of each new item, which may be taller than it. */
export function Transcript({
  turns,
  language,
  side,
  header,
  placeholder,
  status,
}: TranscriptProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  // In large text the last item fills the viewport, so that no fragment of the previous one shows.
  const lastItemMinHeight = useIsSingleColumn() ? viewportHeight : 0;
  const scrollViewRef = useRef<ScrollView>(null);
  const latestOffsetRef = useRef(0);
  const scrollToOffset = (offset: number): void => {
    latestOffsetRef.current = offset;
    scrollViewRef.current?.scrollTo({y: offset, animated: false});
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      // An item can be laid out before the content has grown enough to scroll to it.
      onContentSizeChange={() => scrollToOffset(latestOffsetRef.current)}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      persistentScrollbar
    >
      {header}
      {turns.length === 0 && !status && placeholder}
      {turns.map((turn, index) => (
        <TranscriptItem
          key={turn.id}
          minHeight={turn === turns.at(-1) && !status ? lastItemMinHeight : 0}
          onAppear={scrollToOffset}
        >
          <TurnView
            turn={turn}
            language={language}
            side={side}
            isLatest={index === turns.length - 1}
          />
        </TranscriptItem>
      ))}
      {status && (
        <TranscriptItem
          key={status.key}
          minHeight={lastItemMinHeight}
          onAppear={scrollToOffset}
        >
          {status}
        </TranscriptItem>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
