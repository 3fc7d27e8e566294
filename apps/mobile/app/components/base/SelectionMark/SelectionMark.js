import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../design-system/tokens';
import Column from '../Column/Column';
import Icon from '../Icon/Icon';

const SelectionMark = ({ isSelected, isSquare = false }) => (
  <Column
    isCentered
    style={[styles.mark, isSquare && styles.square, isSelected && styles.selected]}
  >
    {isSelected && <Icon name="check" color="paper" size={14} strokeWidth={3} />}
  </Column>
);

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.controlEdge,
    backgroundColor: COLORS.paper,
  },
  square: { borderRadius: 6 },
  selected: { borderColor: COLORS.brand, backgroundColor: COLORS.brand },
});

export default SelectionMark;
