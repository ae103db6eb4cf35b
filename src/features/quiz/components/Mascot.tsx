import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';

import {
  Illustration,
  type IllustrationName,
  IllustrationTile,
} from '@ui/components';
import {durationMs, spacing, useIsSingleColumn} from '@ui/theme';

function Decoration({name}: {name: IllustrationName}): ReactElement {
  return (
    <Animated.View
      entering={ZoomIn.duration(durationMs.transition).delay(
        durationMs.transition,
      )}
    >
      <Illustration name={name} size={48} />
    </Animated.View>
  );
}

export function Mascot({
  isCelebrating,
}: {
  isCelebrating: boolean;
}): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={styles.row}>
      {isCelebrating && <Decoration name="party-popper" />}
      <Animated.View entering={ZoomIn.duration(durationMs.transition)}>
        <IllustrationTile
          name="elephant"
          size={isSingleColumn ? 88 : 132}
          backgroundColor="accentSoft"
          isRound
        />
      </Animated.View>
      {isCelebrating && <Decoration name="sparkles" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xl,
    justifyContent: 'center',
  },
});
