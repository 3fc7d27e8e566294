import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import FieldMessage from './FieldMessage';

/** Returns the style of a field's box: error, to check, focused or idle. */
export function getFieldBoxStyle({ error, needsCheck, isFocused }) {
  return [
    styles.box,
    isFocused && styles.focused,
    needsCheck && styles.needsCheck,
    error && styles.error,
  ];
}

const FieldFrame = ({ label, style, children, ...messageProps }) => (
  <Column gap="xxs" style={style}>
    <AppText variant="label">{label}</AppText>
    {children}
    <FieldMessage label={label} {...messageProps} />
  </Column>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    borderRadius: RADII.field,
    backgroundColor: COLORS.paper,
  },
  focused: { borderWidth: 2, borderColor: COLORS.ink, paddingHorizontal: SPACING.sm - 1 },
  needsCheck: { borderColor: COLORS.warning, backgroundColor: TONES.warning.tint },
  error: { borderColor: COLORS.danger, backgroundColor: TONES.danger.tint },
});

export default FieldFrame;
