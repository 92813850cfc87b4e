import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DELAY_MS = 250;

/** Shows progress UI only when the work outlasts a short delay. The UI thread runs the fade, even while JavaScript is busy. */
const DelayedFade = ({ style, children }) => {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(DELAY_MS, withTiming(1, { duration: 150 }), ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
};

export default DelayedFade;
