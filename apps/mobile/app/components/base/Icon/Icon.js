import { View } from 'react-native';
import { ICONS } from '../../../design-system/icons';
import { COLORS } from '../../../design-system/tokens';

const Icon = ({ name, color = 'ink', size = 20, strokeWidth = 1.75 }) => {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={COLORS[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
};

export default Icon;
