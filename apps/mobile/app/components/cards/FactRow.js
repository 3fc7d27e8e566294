import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { SIZES, SPACING } from '../../design-system/tokens';
import { getTextDirection } from '../../utils/labels';
import AppText from '../base/AppText/AppText';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import Touchable from '../base/Touchable/Touchable';

/** A label and its value. With `onCopy` or `onEdit`, the row is a button for that action. */
const FactRow = ({ label, value, onCopy, onEdit }) => {
  const onPress = onCopy ?? onEdit;
  const content = (
    <Row isSpread style={styles.row}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <Row gap="xs" style={styles.value}>
        <AppText variant="value" direction={getTextDirection(value)}>
          {value}
        </AppText>
        {onPress && <Icon name={onCopy ? 'copy' : 'edit'} color="muted" size={16} />}
      </Row>
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={getText(onCopy ? 'common.copyValue' : 'common.editValue', { label, value })}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: SIZES.field, alignContent: 'center', paddingVertical: SPACING.xs, rowGap: 0 },
  value: { flexShrink: 1 },
});

export default FactRow;
