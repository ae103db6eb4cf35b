import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, ScrollView} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  BORDER_WIDTH,
  createStyleHook,
  durationMs,
  radius,
  SCREEN_GUTTER,
  spacing,
} from '@ui/theme';

import {ModalTopBar} from './TopBar';

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  children,
  onClose,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.backdrop, {minHeight: insets.top + spacing.xl}]}
        />
        <Animated.View
          accessibilityViewIsModal
          entering={FadeInDown.duration(durationMs.transition)}
          style={[styles.sheet, {paddingBottom: insets.bottom}]}
        >
          <ModalTopBar title={title} onClose={onClose} />
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  overlay: {backgroundColor: colors.scrim, flex: 1},
  backdrop: {flexGrow: 1},
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    // At night the scrim alone does not separate the sheet from the screen.
    boxShadow: `0 0 0 ${BORDER_WIDTH}px ${colors.border}`,
    flexShrink: 1,
  },
  content: {gap: spacing.md, padding: SCREEN_GUTTER, paddingTop: 0},
}));
