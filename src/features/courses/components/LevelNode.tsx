import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CARD_COLORS, Icon, RaisedPressable, Text} from '@ui/components';
import {depth, radius, spacing} from '@ui/theme';

import {StarRow} from './StarRow';

export const NODE_SIZE = 68;

const APPEARANCES = {
  cleared: {
    face: 'primary',
    shadow: 'primaryShadow',
    content: 'onPrimary',
    icon: 'check',
  },
  next: {
    face: 'accent',
    shadow: 'accentShadow',
    content: 'onAccent',
    icon: 'play-arrow',
  },
  later: {...CARD_COLORS, content: 'primary', icon: undefined},
} as const;

export type LevelStatus = keyof typeof APPEARANCES;

interface LevelNodeProps {
  levelId: string;
  levelNumber: number;
  status: LevelStatus;
  starCount: number;
  /** Set for a unit's last level, which reviews all its words. */
  isReview: boolean;
  onPress: () => void;
}

export function LevelNode({
  levelId,
  levelNumber,
  status,
  starCount,
  isReview,
  onPress,
}: LevelNodeProps): ReactElement {
  const {t} = useTranslation();
  const appearance = APPEARANCES[status];
  const icon = isReview ? 'trophy' : appearance.icon;
  return (
    <View style={styles.node}>
      <RaisedPressable
        accessibilityLabel={t('courses.level', {number: levelNumber})}
        borderRadius={radius.pill}
        contentStyle={styles.face}
        onPress={onPress}
        shadowDepth={depth.button}
        surfaceColors={appearance}
        testID={levelId}
      >
        {icon ? (
          <Icon name={icon} size={32} color={appearance.content} />
        ) : (
          <Text variant="heading" color={appearance.content}>
            {String(levelNumber)}
          </Text>
        )}
      </RaisedPressable>
      {status === 'cleared' && <StarRow count={starCount} size={19} />}
    </View>
  );
}

const styles = StyleSheet.create({
  node: {alignItems: 'center', gap: spacing.xs},
  face: {
    alignItems: 'center',
    height: NODE_SIZE - depth.button,
    justifyContent: 'center',
    width: NODE_SIZE,
  },
});
