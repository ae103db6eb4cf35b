import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, spacing} from '@ui/theme';

import {Button} from './Button';
import type {IconName} from './Icon';
import {type IllustrationName, IllustrationTile} from './Illustration';
import {Text} from './Text';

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
  illustrationBackground = 'accentSoft',
  title,
  message,
  action,
  isCompact = false,
}: StatusViewProps): ReactElement {
  return (
    <View
      aria-live="polite"
      style={[styles.container, !isCompact && styles.fullHeight]}
    >
      <IllustrationTile
        name={illustration}
        size={isCompact ? 84 : 136}
        backgroundColor={illustrationBackground}
        isRound
      />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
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
  container: {alignItems: 'center', gap: spacing.lg, padding: spacing.sm},
  fullHeight: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
  },
  texts: {alignSelf: 'stretch', gap: spacing.xs},
  action: {minWidth: 200},
});
