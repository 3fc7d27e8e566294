import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

export const MIN_SCALE = 1;
export const MAX_SCALE = 5;

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Pinch, double tap and pan. While not zoomed, a horizontal swipe calls `onSwipe` with 1 or -1. */
const ZoomableView = ({ scale, quarterTurns, onScaleChange, onSwipe, children }) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const [offset, setOffset] = useState({ x: 0, y: 0 });

  const limitOffset = ({ x, y }) => {
    const overflow = (scale - 1) / 2;
    return {
      x: clampValue(x, -width * overflow, width * overflow),
      y: clampValue(y, -height * overflow, height * overflow),
    };
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onScaleChange((current) => clampValue(current * scaleChange, MIN_SCALE, MAX_SCALE)),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => onScaleChange(scale > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(scale > MIN_SCALE)
    .onChange(({ changeX, changeY }) =>
      setOffset(({ x, y }) => limitOffset({ x: x + changeX, y: y + changeY })),
    );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(scale === MIN_SCALE)
    .maxPointers(1)
    .activeOffsetX([-20, 20])
    .onEnd(({ translationX }) => {
      // In a right-to-left layout the next item lies to the left, so it is pulled in rightward.
      if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(Math.sign(translationX));
    });

  const { x, y } = limitOffset(offset);
  const contentSize = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  const transform = [
    { translateX: x },
    { translateY: y },
    { scale },
    { rotate: `${quarterTurns * 90}deg` },
  ];
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector
        gesture={Gesture.Simultaneous(pinch, doubleTap, pan, swipe)}
        touchAction={scale > MIN_SCALE ? 'none' : 'pan-y'}
      >
        <View
          collapsable={false}
          onLayout={(event) => setLayout(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          <View style={[contentSize, { transform }]}>{children}</View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default ZoomableView;
