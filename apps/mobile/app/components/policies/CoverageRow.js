import { localizeDigits } from '@mizalla/rules/formatting';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING, TONES } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';

/** A coverage item that opens its one-line explanation. Without `limitText` it is not included. */
const CoverageRow = ({ item, explanation, limitText }) => {
  const [isOpen, setIsOpen] = useState(false);
  const tone = limitText ? TONES.success : TONES.neutral;
  return (
    <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
      <Row gap="xs">
        <IconWell
          icon={limitText ? 'check' : 'close'}
          size={22}
          color={tone.color}
          backgroundColor={tone.tint}
          strokeWidth={2.5}
        />
        <Row isSpread gap="xs" style={styles.texts}>
          <AppText>{localizeDigits(item)}</AppText>
          {limitText && <AppText variant="label">{limitText}</AppText>}
        </Row>
        <Icon name={isOpen ? 'collapse' : 'expand'} color="muted" size={16} />
      </Row>
      {isOpen && (
        <AppText variant="caption" color="muted" style={styles.explanation}>
          {explanation}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: SIZES.field, paddingVertical: SPACING.xs },
  texts: { flex: 1, rowGap: 0 },
  explanation: { marginStart: 30 },
});

export default CoverageRow;
