import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** Hides an inactive tab, which a browser would otherwise leave reachable by keyboard. */
const FocusedScene = ({ children }) => {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
};

export const renderFocusedScene = ({ children }) => <FocusedScene>{children}</FocusedScene>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike display: none, this keeps the scroll position.
  hidden: { visibility: 'hidden' },
});
