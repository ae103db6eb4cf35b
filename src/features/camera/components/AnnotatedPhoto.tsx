import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {TextBlock} from '@core/api';
import type {Photo} from '@core/services';

import {
  calculateBlockFrame,
  calculateMedianHeight,
  scaleSize,
} from '../logic/blockLayout';
import type {Zoom} from '../logic/useZoom';
import {BlockBox} from './BlockBox';

/** The canvas is laid out larger and scaled down, so that the photo and its text stay sharp when zoomed. */
const OVERSAMPLING = 2;

interface AnnotatedPhotoProps {
  photo: Photo;
  uri: string;
  /** Converts pixels of the photo to dp before any zoom. */
  fitScale: number;
  zoom: Zoom;
  blocks: TextBlock[];
  selectedIndex: number | undefined;
  isOverlayVisible: boolean;
  onSelect: (block: TextBlock) => void;
}

export function AnnotatedPhoto({
  photo,
  uri,
  fitScale,
  zoom,
  blocks,
  selectedIndex,
  isOverlayVisible,
  onSelect,
}: AnnotatedPhotoProps): ReactElement {
  const canvasScale = fitScale * OVERSAMPLING;
  const canvas = scaleSize(photo, canvasScale);
  const medianHeight = calculateMedianHeight(
    blocks.map(block => calculateBlockFrame(block, canvasScale)),
  );
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={zoom.contentStyle}>
          <View style={[styles.canvas, canvas]}>
            <Image
              accessibilityIgnoresInvertColors
              source={{uri}}
              style={canvas}
              testID="photo"
            />
            {blocks.map(block => (
              <BlockBox
                key={block.index}
                block={block}
                canvas={canvas}
                frame={calculateBlockFrame(block, canvasScale)}
                medianHeight={medianHeight}
                isOverlayVisible={isOverlayVisible}
                isSelected={block.index === selectedIndex}
                onPress={() => onSelect(block)}
              />
            ))}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {alignItems: 'center', height: '100%', justifyContent: 'center'},
  canvas: {transform: [{scale: 1 / OVERSAMPLING}]},
});
