import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';

const PillGroup = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.group}
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      const color = isSelected ? 'selected' : 'muted';
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
        >
          <Row gap="xxs" style={[styles.pill, isSelected && styles.selected]}>
            {option.icon && <Icon name={option.icon} color={color} size={16} />}
            <AppText variant="label" color={color}>
              {option.label}
            </AppText>
          </Row>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACING.sm - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.paper },
});

export default PillGroup;
