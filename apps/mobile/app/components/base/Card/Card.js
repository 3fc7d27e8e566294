import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../../design-system/tokens';
import Touchable from '../Touchable/Touchable';

const Card = ({
  gap = 'sm',
  tone,
  isSelected = false,
  isDashed = false,
  style,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { rowGap: SPACING[gap] },
        tone && { backgroundColor: TONES[tone].tint, borderColor: TONES[tone].tint },
        isDashed && styles.dashed,
        isSelected && styles.selected,
        style,
      ]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.paper,
    borderColor: COLORS.line,
    borderRadius: RADII.card,
    borderWidth: 1,
    padding: SPACING.md,
  },
  dashed: { borderColor: COLORS.controlEdge, borderStyle: 'dashed' },
  // The padding shrinks by the extra border width, so that selecting does not move the content.
  selected: { borderColor: COLORS.accent, borderWidth: 2, padding: SPACING.md - 1 },
});

export default Card;
