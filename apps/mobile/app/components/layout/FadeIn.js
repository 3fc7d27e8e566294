import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { MOTION } from '../../design-system/tokens';

/** Ignores touches until it is visible, so that a double tap does not land on the new content. */
const FadeIn = ({ children }) => {
  const [opacity] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: MOTION.transitionMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: MOTION.useNativeDriver,
    }).start(() => setIsVisible(true));
  }, [opacity]);
  return (
    <Animated.View style={[styles.content, !isVisible && styles.inert, { opacity }]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
});

export default FadeIn;
