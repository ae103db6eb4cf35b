import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, spacing, useIsSingleColumn, useTheme} from '@ui/theme';

import {Button} from './Button';
import type {IconName} from './Icon';
import {type IllustrationName, IllustrationTile} from './Illustration';
import {Text} from './Text';

const LAYOUTS = {
  large: {
    illustrationSize: 136,
    title: 'heading',
    message: 'body',
    gap: spacing.lg,
  },
  medium: {
    illustrationSize: 84,
    title: 'subheading',
    message: 'body',
    gap: spacing.md,
  },
  small: {
    illustrationSize: 56,
    title: 'subheading',
    message: 'caption',
    gap: spacing.sm,
  },
} as const;

/** A single column takes the next smaller layout, which keeps the action in view. */
function selectLayoutName(
  isCompact: boolean,
  isSingleColumn: boolean,
): keyof typeof LAYOUTS {
  if (isCompact) {
    return isSingleColumn ? 'small' : 'medium';
  }
  return isSingleColumn ? 'medium' : 'large';
}

export interface StatusAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface StatusViewProps {
  illustration: IllustrationName;
  illustrationBackground?: ColorName;
  title: string;
  message?: string;
  action?: StatusAction;
  /** Set when the view shares the screen with other content. */
  isCompact?: boolean;
}

/** An empty, offline, error or permission state: an illustration, one sentence and one action. */
export function StatusView({
  illustration,
  illustrationBackground,
  title,
  message,
  action,
  isCompact = false,
}: StatusViewProps): ReactElement {
  const {isNight} = useTheme();
  const layout = LAYOUTS[selectLayoutName(isCompact, useIsSingleColumn())];
  return (
    <View
      aria-live="polite"
      style={[
        styles.container,
        {gap: layout.gap},
        !isCompact && styles.fullHeight,
      ]}
    >
      <IllustrationTile
        name={illustration}
        size={layout.illustrationSize}
        backgroundColor={
          illustrationBackground ?? (isNight ? 'primarySoft' : 'accentSoft')
        }
        isRound
      />
      <View style={styles.texts}>
        <Text variant={layout.title} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={layout.message} color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button {...action} isCompact={isCompact} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', paddingVertical: spacing.xs},
  fullHeight: {
    padding: spacing.sm,
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
  },
  texts: {alignSelf: 'stretch', gap: spacing.xs},
  action: {minWidth: 200},
});
