import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  createStyleHook,
  durationMs,
  radius,
  SCREEN_GUTTER,
  spacing,
} from '@ui/theme';

import {Text} from './Text';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 60;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider');
  }
  return showToast;
}

/** Shows one toast at a time, at the top of the window so that the keyboard never covers it. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string} | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, {top: insets.top + spacing.md}]}>
          <Animated.View
            accessibilityRole="alert"
            entering={FadeInDown.duration(durationMs.transition)}
            style={styles.toast}
          >
            <Text variant="caption" isBold color="background" align="center">
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {
    alignItems: 'center',
    left: SCREEN_GUTTER,
    pointerEvents: 'none',
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
  toast: {
    backgroundColor: colors.text,
    borderRadius: radius.card,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
