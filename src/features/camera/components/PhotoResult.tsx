import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {CardSegment, listContentStyle, Notice, Text} from '@ui/components';
import {SCREEN_GUTTER, spacing, useIsSingleColumn} from '@ui/theme';
import type {TextBlock} from '@core/api';
import {useFileUri} from '@core/hooks';
import type {Photo} from '@core/services';

import {
  calculateBlockFrame,
  calculateFitScale,
  calculateTextRegion,
  scaleSize,
} from '../logic/blockLayout';
import {useZoom} from '../logic/useZoom';
import {AnnotatedPhoto} from './AnnotatedPhoto';
import {BlockRow} from './BlockRow';
import {PhotoFrame, usePhotoFrameSize} from './PhotoFrame';
import {PhotoToolbar} from './PhotoToolbar';

interface PhotoResultProps {
  photo: Photo;
  blocks: TextBlock[];
  /** Shown below the list. */
  children?: ReactNode;
}

/** The photo with its numbered boxes above the list of pairs. Selecting in one reveals the other. */
export function PhotoResult({
  photo,
  blocks,
  children,
}: PhotoResultProps): ReactElement {
  const {t} = useTranslation();
  const {uri, isMissing} = useFileUri(photo.path);
  const isSingleColumn = useIsSingleColumn();
  const isMotionReduced = useReducedMotion();
  const frameSize = usePhotoFrameSize(photo);
  const fitScale = calculateFitScale(photo, frameSize);
  const zoom = useZoom(
    frameSize,
    scaleSize(photo, fitScale),
    calculateTextRegion(blocks, fitScale),
  );
  const [selection, setSelection] = useState<{
    index: number;
    shouldScroll: boolean;
  }>();
  const [isOverlayVisible, setIsOverlayVisible] = useState(false);
  const listRef = useRef<ScrollView>(null);
  const rowOffsetsRef = useRef<number[]>([]);

  const scrollToRow = (index: number): void =>
    listRef.current?.scrollTo({
      y: rowOffsetsRef.current[index],
      animated: !isMotionReduced,
    });
  const selectBox = ({index}: TextBlock): void => {
    setSelection({index, shouldScroll: true});
    scrollToRow(index);
  };
  const selectRow = (block: TextBlock): void => {
    // In large text a row fills the list, so its actions would open out of view.
    setSelection({index: block.index, shouldScroll: isSingleColumn});
    zoom.revealPoint(calculateBlockFrame(block, fitScale).center);
  };
  const updateRowOffset = (index: number, offset: number): void => {
    rowOffsetsRef.current[index] = offset;
    // A selected row is laid out again as it expands and the previous one collapses.
    if (selection?.shouldScroll && selection.index === index) {
      scrollToRow(index);
    }
  };

  return (
    <>
      {isMissing ? (
        <View style={styles.notice}>
          <Notice message={t('camera.photoMissing')} />
        </View>
      ) : (
        <>
          <View style={styles.photo}>
            <PhotoFrame size={frameSize} uri={uri}>
              {uri && (
                <AnnotatedPhoto
                  photo={photo}
                  uri={uri}
                  fitScale={fitScale}
                  zoom={zoom}
                  blocks={blocks}
                  selectedIndex={selection?.index}
                  isOverlayVisible={isOverlayVisible}
                  onSelect={selectBox}
                />
              )}
            </PhotoFrame>
          </View>
          <PhotoToolbar
            isOverlayVisible={isOverlayVisible}
            onToggleOverlay={() => setIsOverlayVisible(!isOverlayVisible)}
            onZoom={zoom.multiplyScale}
          />
        </>
      )}
      <ScrollView ref={listRef} contentContainerStyle={listContentStyle}>
        {blocks.map(block => (
          <CardSegment
            key={block.index}
            index={block.index}
            count={blocks.length}
            onLayout={event =>
              updateRowOffset(block.index, event.nativeEvent.layout.y)
            }
          >
            <BlockRow
              block={block}
              isSelected={block.index === selection?.index}
              onPress={() => selectRow(block)}
            />
          </CardSegment>
        ))}
        <View style={styles.listFooter}>
          <Text variant="caption" color="textMuted" align="center">
            {t('camera.accuracyHint')}
          </Text>
          {children}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingBottom: spacing.sm, paddingHorizontal: SCREEN_GUTTER},
  photo: {paddingTop: spacing.xs},
  listFooter: {gap: spacing.md, paddingTop: spacing.md},
});
