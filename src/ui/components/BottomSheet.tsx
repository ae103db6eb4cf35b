import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createStyleHook,
  durationMs,
  radius,
  SCREEN_GUTTER,
  spacing,
} from '@ui/theme';

import {RoundButton} from './RoundButton';
import {Text} from './Text';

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
  const {t} = useTranslation();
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
          <View style={styles.header}>
            <Text
              accessibilityRole="header"
              variant="heading"
              style={styles.title}
            >
              {title}
            </Text>
            <RoundButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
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
    flexShrink: 1,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: {flex: 1},
  content: {gap: spacing.md, padding: SCREEN_GUTTER, paddingTop: spacing.sm},
}));
