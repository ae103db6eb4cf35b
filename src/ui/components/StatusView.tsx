import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, spacing, useIsSingleColumn, useTheme} from '@ui/theme';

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
  illustrationBackground,
  title,
  message,
  action,
  isCompact = false,
}: StatusViewProps): ReactElement {
  const {isNight} = useTheme();
  // Large text would otherwise push the action out of view.
  const isCondensed = useIsSingleColumn() && isCompact;
  const compactSize = isCondensed ? 56 : 84;
  return (
    <View
      aria-live="polite"
      style={[
        styles.container,
        !isCompact && styles.fullHeight,
        isCondensed && styles.condensed,
      ]}
    >
      <IllustrationTile
        name={illustration}
        size={isCompact ? compactSize : 136}
        backgroundColor={
          illustrationBackground ?? (isNight ? 'primarySoft' : 'accentSoft')
        }
        isRound
      />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'subheading' : 'heading'} align="center">
          {title}
        </Text>
        {message ? (
          <Text
            variant={isCondensed ? 'caption' : 'body'}
            color="textMuted"
            align="center"
          >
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
  condensed: {gap: spacing.sm, padding: 0},
  texts: {alignSelf: 'stretch', gap: spacing.xs},
  action: {minWidth: 200},
});
