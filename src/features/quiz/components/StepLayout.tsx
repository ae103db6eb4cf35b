import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {FadeInRight} from 'react-native-reanimated';

import {getTopFadeStyle, listContentStyle, Text} from '@ui/components';
import {
  durationMs,
  SCREEN_GUTTER,
  spacing,
  useIsSingleColumn,
  useTheme,
} from '@ui/theme';

interface StepLayoutProps {
  title: string;
  children: ReactNode;
  /** Fixed below the content. */
  actions?: ReactNode;
}

/** The frame of a question or a word introduction. */
export function StepLayout({
  title,
  children,
  actions,
}: StepLayoutProps): ReactElement {
  const {colors} = useTheme();
  const isSingleColumn = useIsSingleColumn();
  return (
    <Animated.View
      entering={FadeInRight.duration(durationMs.transition)}
      style={styles.step}
    >
      <ScrollView contentContainerStyle={[listContentStyle, styles.content]}>
        <Text
          accessibilityRole="header"
          variant="heading"
          size={isSingleColumn ? 17 : 24}
          testID="step-title"
        >
          {title}
        </Text>
        {children}
      </ScrollView>
      {actions ? (
        <View style={[styles.actions, getTopFadeStyle(colors.background)]}>
          {actions}
        </View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: {flex: 1},
  content: {gap: spacing.lg},
  actions: {gap: spacing.xs, padding: SCREEN_GUTTER, paddingTop: spacing.sm},
});
