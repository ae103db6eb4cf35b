import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_GUTTER, spacing, useTheme} from '@ui/theme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Primary actions, fixed below the content. */
  footer?: ReactNode;
  /** False when the child is a virtualised list, which then uses `listContentStyle`. */
  isScrollable?: boolean;
  testID?: string;
}

/** Fades the content that scrolls behind a bottom bar, over the height of the content's bottom padding. */
export function getTopFadeStyle(backgroundColor: string): ViewStyle {
  const halfHeight = spacing.lg / 2;
  return {boxShadow: `0 -${halfHeight}px ${halfHeight}px ${backgroundColor}`};
}

/** The frame of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  testID,
}: ScreenProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors.background}]}
      testID={testID}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, styles.sectionGap]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, getTopFadeStyle(colors.background)]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingBottom: spacing.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
  },
  sectionGap: {gap: spacing.md},
  footer: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.sm,
  },
});

export const listContentStyle = styles.content;
