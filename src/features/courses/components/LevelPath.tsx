import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Illustration, type IllustrationName, Tag} from '@ui/components';
import {spacing, useIsSingleColumn, useTheme} from '@ui/theme';
import type {Unit} from '@core/api';

import {useBestStars} from '../logic/useCourseProgress';
import {LevelNode, type LevelStatus, NODE_SIZE} from './LevelNode';

const ROW_HEIGHT = 88;
/** Nodes alternate between this distance left and right of the centre line. */
const NODE_OFFSET = 50;
const CANVAS_WIDTH = 2 * NODE_OFFSET + NODE_SIZE;
const DECORATIONS: IllustrationName[] = [
  'palm-tree',
  'lotus',
  'mountain',
  'sheaf-of-rice',
  'canoe',
  'hibiscus',
];

/** Returns the curves that leave each node sideways and enter the next one from above. */
function createConnectorPath(nodeCount: number): string {
  const getX = (index: number): number =>
    CANVAS_WIDTH / 2 + (index % 2 === 0 ? -NODE_OFFSET : NODE_OFFSET);
  const getY = (index: number): number => index * ROW_HEIGHT + NODE_SIZE / 2;
  return Array.from(
    {length: nodeCount - 1},
    (_, index) =>
      `M${getX(index)} ${getY(index)}Q${getX(index + 1)} ${getY(index)} ${getX(index + 1)} ${getY(index + 1)}`,
  ).join('');
}

/** A unit's levels with their stars. Any level can be played; the first uncleared one is suggested. */
export function LevelPath({unit}: {unit: Unit}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const isSingleColumn = useIsSingleColumn();
  const {courseId, levelIds, order} = unit;
  const bestStars = useBestStars(levelIds);
  const nextIndex = bestStars.indexOf(0);
  const decoration = DECORATIONS[(order - 1) % DECORATIONS.length];

  const getStatus = (index: number): LevelStatus => {
    if (index === nextIndex) {
      return 'next';
    }
    return bestStars[index] ? 'cleared' : 'later';
  };

  return (
    <View style={styles.path}>
      <View aria-hidden style={styles.connectors}>
        <Svg width={CANVAS_WIDTH} height={levelIds.length * ROW_HEIGHT}>
          <Path
            d={createConnectorPath(levelIds.length)}
            fill="none"
            stroke={colors.border}
            strokeDasharray={[0.1, 15]}
            strokeLinecap="round"
            strokeWidth={7}
          />
        </Svg>
      </View>
      <View style={styles.decoration}>
        {decoration && <Illustration name={decoration} size={64} />}
      </View>
      {levelIds.map((levelId, index) => {
        const isRightOfCenter = index % 2 === 1;
        return (
          <View
            key={levelId}
            style={[styles.row, isRightOfCenter && styles.mirroredRow]}
          >
            <View style={styles.outerSide}>
              {index === nextIndex && !isSingleColumn && (
                <Tag
                  label={t('courses.level', {number: index + 1})}
                  style={!isRightOfCenter && styles.leadingTag}
                />
              )}
            </View>
            <LevelNode
              levelId={levelId}
              levelNumber={index + 1}
              status={getStatus(index)}
              starCount={bestStars[index] ?? 0}
              isReview={index === levelIds.length - 1}
              onPress={() =>
                navigation.navigate('LevelPlay', {courseId, levelId})
              }
            />
            <View style={styles.innerSide} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  path: {marginVertical: spacing.sm},
  connectors: {alignSelf: 'center', position: 'absolute'},
  decoration: {position: 'absolute', right: spacing.sm, top: 2 * ROW_HEIGHT},
  row: {flexDirection: 'row', gap: spacing.sm, height: ROW_HEIGHT},
  mirroredRow: {flexDirection: 'row-reverse'},
  outerSide: {flex: 1, height: NODE_SIZE, justifyContent: 'center'},
  innerSide: {flex: 1, marginHorizontal: NODE_OFFSET},
  leadingTag: {alignSelf: 'flex-end'},
});
