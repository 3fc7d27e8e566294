import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { COLORS, GRADIENTS, RADII, SIZES, SPACING } from '../../../design-system/tokens';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import Row from '../Row/Row';
import Spinner from '../Spinner/Spinner';
import Touchable from '../Touchable/Touchable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.brand, color: 'paper', hasGradient: true },
  secondary: { backgroundColor: COLORS.tonal, color: 'ink' },
  danger: { backgroundColor: COLORS.danger, color: 'paper' },
  text: { color: 'link' },
  dangerText: { color: 'danger' },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  return { backgroundColor: VARIANTS[variant].backgroundColor && COLORS.tonal, color: 'muted' };
}

const Button = ({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const { backgroundColor, color, hasGradient } = getAppearance(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        !isSmall && styles.regular,
        backgroundColor && styles.filled,
        { backgroundColor },
        style,
      ]}
      {...touchableProps}
    >
      {hasGradient && (
        <LinearGradient
          colors={GRADIENTS.primary}
          start={{ x: 1, y: 0.5 }}
          end={{ x: 0, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row gap="xs" style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={color} size={isSmall ? 18 : 20} />}
        <AppText variant="strong" color={color} align="center" style={isSmall && styles.smallLabel}>
          {label}
        </AppText>
      </Row>
      {isBusy && <Spinner color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADII.card, overflow: 'hidden', maxWidth: '100%', padding: SPACING.xxs },
  regular: { minHeight: SIZES.button },
  filled: { paddingHorizontal: SPACING.sm },
  content: { justifyContent: 'center' },
  smallLabel: { fontSize: 13 },
  hidden: { opacity: 0 },
});

export default Button;
