import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { MOTION } from '../../design-system/tokens';

const FadeIn = ({ children }) => {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: MOTION.transitionMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: MOTION.useNativeDriver,
    }).start();
  }, [opacity]);
  return <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>;
};

export default FadeIn;
