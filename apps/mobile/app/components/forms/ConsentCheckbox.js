import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';
import SelectionMark from '../base/SelectionMark/SelectionMark';
import Touchable from '../base/Touchable/Touchable';

const ConsentCheckbox = ({ label, isChecked, isDisabled = false, onChange }) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    disabled={isDisabled}
    onPress={() => onChange(!isChecked)}
    style={styles.box}
  >
    <Row>
      <SelectionMark isSquare isSelected={isChecked} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  </Touchable>
);

const styles = StyleSheet.create({
  box: { padding: SPACING.sm, borderRadius: RADII.field, backgroundColor: TONES.info.tint },
});

export default ConsentCheckbox;
