import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../design-system/tokens';
import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';

const VARIANTS = {
  plain: { color: 'ink' },
  paper: {
    color: 'ink',
    surface: { backgroundColor: COLORS.paper, borderWidth: 1, borderColor: COLORS.line },
  },
  dark: { color: 'paper', surface: { backgroundColor: COLORS.ink } },
};

const IconButton = ({ icon, label, variant = 'plain', isDisabled = false, onPress, children }) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    style={[styles.button, VARIANTS[variant].surface, isDisabled && styles.disabled]}
  >
    <Icon name={icon} color={VARIANTS[variant].color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});

export default IconButton;
