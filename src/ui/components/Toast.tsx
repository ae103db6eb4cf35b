import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook, durationMs, radius, spacing} from '@ui/theme';

import {Icon} from './Icon';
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
        <Animated.View
          accessibilityRole="alert"
          entering={FadeInDown.duration(durationMs.transition)}
          style={[styles.toast, {top: insets.top + spacing.xs}]}
        >
          <Icon name="info" color="background" />
          <Text
            variant="caption"
            isBold
            color="background"
            style={styles.message}
          >
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  // It covers a top bar's title and buttons completely, and touches still reach them.
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.tile,
    flexDirection: 'row',
    gap: spacing.md,
    left: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.sm,
  },
  message: {flex: 1},
}));
