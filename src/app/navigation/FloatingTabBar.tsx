import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {
  FlatPressable,
  getTopFadeStyle,
  Icon,
  type IconName,
  Text,
} from '@ui/components';
import {
  BORDER_WIDTH,
  createStyleHook,
  depth,
  durationMs,
  radius,
  SCREEN_GUTTER,
  spacing,
  TOUCH_TARGET,
  useIsSingleColumn,
} from '@ui/theme';
import {useIsKeyboardVisible} from '@core/hooks';
import type {TabParamList} from '@core/navigation';

const ICONS: Record<keyof TabParamList, IconName> = {
  Translate: 'translate',
  Learn: 'school',
  Dictionary: 'dictionary',
  Me: 'person',
};

interface TabIndicatorProps {
  x: number;
  width: number;
  borderRadius: number;
}

function TabIndicator({
  x,
  width,
  borderRadius,
}: TabIndicatorProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(x, {duration: durationMs.transition})}],
    width: withTiming(width, {duration: durationMs.transition}),
  }));
  return (
    <Animated.View style={[styles.indicator, {borderRadius}, positionStyle]} />
  );
}

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  const [tabWidths, setTabWidths] = useState<number[]>(
    state.routes.map(() => 0),
  );
  if (useIsKeyboardVisible()) {
    return null;
  }
  const saveTabWidth = (tabIndex: number, width: number): void =>
    setTabWidths(widths =>
      widths.map((other, index) => (index === tabIndex ? width : other)),
    );
  const selectedOffset = tabWidths
    .slice(0, state.index)
    .reduce((sum, width) => sum + width, 0);

  return (
    <View
      style={[
        styles.container,
        isSingleColumn && styles.narrowContainer,
        {paddingBottom: Math.max(insets.bottom, spacing.lg)},
      ]}
    >
      <View style={[styles.bar, isSingleColumn && styles.narrowBar]}>
        <View accessibilityRole="tablist" style={styles.tabs}>
          <TabIndicator
            // A large label reaches into the corners that a pill cuts off.
            borderRadius={isSingleColumn ? radius.tile : radius.pill}
            x={selectedOffset}
            width={tabWidths[state.index] ?? 0}
          />
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const color = index === state.index ? 'primary' : 'textMuted';
            return (
              <FlatPressable
                key={route.key}
                accessibilityRole="tab"
                aria-selected={index === state.index}
                onLayout={event =>
                  saveTabWidth(index, event.nativeEvent.layout.width)
                }
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, !isSingleColumn && styles.equalTab]}
              >
                <Icon name={ICONS[name]} color={color} />
                <Text
                  variant="label"
                  size={isSingleColumn ? 11 : 12}
                  color={color}
                  align="center"
                >
                  {t(`common.tab${name}`)}
                </Text>
              </FlatPressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {
    ...getTopFadeStyle(colors.background),
    backgroundColor: colors.background,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
  },
  narrowContainer: {paddingHorizontal: spacing.xs},
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: BORDER_WIDTH,
    boxShadow: `0 ${depth.card}px 0 ${colors.border}`,
    padding: spacing.xs,
  },
  narrowBar: {borderRadius: radius.card},
  tabs: {flexDirection: 'row'},
  indicator: {
    backgroundColor: colors.primarySoft,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
  },
  tab: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 54,
    minWidth: TOUCH_TARGET,
    paddingTop: spacing.xs,
  },
  equalTab: {flexBasis: 0},
}));
