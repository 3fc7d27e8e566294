import { StyleSheet, View } from 'react-native';
import { ICONS, MIRRORED_ICON_NAMES } from '../../../design-system/icons';
import { COLORS } from '../../../design-system/tokens';

const Icon = ({ name, color = 'ink', size = 20, strokeWidth = 1.75 }) => {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={MIRRORED_ICON_NAMES.includes(name) && styles.mirrored}>
      <Glyph color={COLORS[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default Icon;
