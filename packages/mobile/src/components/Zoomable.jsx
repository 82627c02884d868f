import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM = 5;
const SWIPE_LENGTH = 60;

function keepInView(shift, length, scale) {
  'worklet';
  const slack = (length * (scale - 1)) / 2;
  return Math.max(-slack, Math.min(slack, shift));
}

/** Its child, enlarged `zoom` times. A pinch calls `onZoom`, and a swipe `onTurn` with 1 or -1. */
export function Zoomable({ zoom, onZoom, onDoubleTap, onTurn, children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(Math.max(1, Math.min(MAX_ZOOM, scale.get() * scaleChange)));
    })
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      x.set(keepInView(x.get() + changeX, width, scale.get()));
      y.set(keepInView(y.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = zoom === 1 && scale.get() === 1 && Math.abs(translationX) > SWIPE_LENGTH;
      if (isSwipe) scheduleOnRN(onTurn, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => scheduleOnRN(onDoubleTap));

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: keepInView(x.get(), width, scale.get()) },
      { translateY: keepInView(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    // On Android a Modal lies outside the app's own root view.
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))}>
        <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
          <Animated.View style={[{ flex: 1 }, placement]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
