import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@ui/theme';

interface ActionBarProps {
  /** A labelled button. */
  mainAction: ReactNode;
  /** Round buttons. */
  children: ReactNode;
}

/** One row of actions, or two full-width rows when the label needs the space. */
export function ActionBar({
  mainAction,
  children,
}: ActionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.mainAction}>{mainAction}</View>
      <View style={styles.roundActions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  // The larger factor takes the free width of a shared row.
  mainAction: {flexGrow: 100},
  roundActions: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'space-around',
  },
});
