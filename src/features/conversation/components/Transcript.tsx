import {type ReactElement, type ReactNode, useRef} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import {spacing} from '@ui/theme';
import type {Language} from '@core/text';

import type {Turn} from '../logic/turn';
import type {Side} from './sides';
import {TurnView} from './TurnView';

interface TranscriptItemProps {
  /** Receives the vertical offset of the item when it is first laid out. */
  onAppear: (offset: number) => void;
  children: ReactNode;
}

function TranscriptItem({
  onAppear,
  children,
}: TranscriptItemProps): ReactElement {
  const hasAppearedRef = useRef(false);
  const reportFirstLayout = (event: LayoutChangeEvent): void => {
    if (!hasAppearedRef.current) {
      hasAppearedRef.current = true;
      onAppear(event.nativeEvent.layout.y);
    }
  };
  return <View onLayout={reportFirstLayout}>{children}</View>;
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
      persistentScrollbar
    >
      {header}
      {turns.length === 0 && !status && placeholder}
      {turns.map((turn, index) => (
        <TranscriptItem key={turn.id} onAppear={scrollToOffset}>
          <TurnView
            turn={turn}
            language={language}
            side={side}
            isLatest={index === turns.length - 1}
          />
        </TranscriptItem>
      ))}
      {status && (
        <TranscriptItem key={status.key} onAppear={scrollToOffset}>
          {status}
        </TranscriptItem>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
