import { Pressable, StyleSheet } from 'react-native';
import { MOTION, SIZES } from '../../../design-system/tokens';

/** Calls `onPress` without the event, so that it can be any action. */
const Touchable = ({ role = 'button', onPress, style, ...pressableProps }) => (
  <Pressable
    role={role}
    onPress={() => onPress()}
    // With a keyboard, Space activates only buttons by default.
    onKeyDown={(event) => {
      if (event.key !== ' ' || role === 'button' || pressableProps.disabled) return;
      event.preventDefault();
      onPress();
    }}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: MOTION.pressedOpacity, transform: [{ scale: 0.99 }] },
});

export default Touchable;
