import {Children, Fragment, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {
  BORDER_WIDTH,
  createStyleHook,
  depth,
  radius,
  spacing,
  useTheme,
} from '@ui/theme';

import {Flower} from './Flower';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** The primary-coloured card of a screen. Its text uses the `onHero` colour. */
export function HeroCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.hero, style]} {...viewProps}>
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.decorationClip]}
      >
        <View style={styles.decoration}>
          <Flower
            size={150}
            petalColor={colors.onHero}
            centerColor={colors.hero}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

interface CardSegmentProps extends ViewProps {
  index: number;
  count: number;
}

/** One row of a virtualised list that looks like a single card. */
export function CardSegment({
  index,
  count,
  children,
  ...viewProps
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 && styles.firstSegment,
        index === count - 1 && styles.lastSegment,
      ]}
      {...viewProps}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

/** A card of a few rows with dividers between them. */
export function CardList({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.list, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    boxShadow: `0 ${depth.card}px 0 ${colors.border}`,
    marginBottom: depth.card,
    padding: spacing.lg,
  },
  list: {paddingHorizontal: 14, paddingVertical: 0},
  hero: {
    backgroundColor: colors.hero,
    borderRadius: radius.card,
    boxShadow: `0 ${depth.button}px 0 ${colors.heroShadow}`,
    gap: spacing.sm,
    marginBottom: depth.button,
    padding: spacing.lg,
  },
  decorationClip: {
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  decoration: {opacity: 0.07, position: 'absolute', right: -28, top: -32},
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    paddingHorizontal: 14,
  },
  firstSegment: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: BORDER_WIDTH,
  },
  lastSegment: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: BORDER_WIDTH + depth.card,
  },
  divider: {backgroundColor: colors.surfaceMuted, height: BORDER_WIDTH},
}));
