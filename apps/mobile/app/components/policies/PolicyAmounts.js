import { formatMoney } from '@mizalla/rules/formatting';
import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import Row from '../base/Row/Row';

const AmountTile = ({ label, value, caption }) => (
  <Card accessible gap="none" style={styles.tile}>
    <AppText variant="label">{label}</AppText>
    <AppText variant="heading">{value}</AppText>
    <AppText variant="caption" color="muted">
      {caption}
    </AppText>
  </Card>
);

const PolicyAmounts = ({ policy: { premiumSar, deductibleSar } }) => (
  <Row isWrapping align="stretch">
    <AmountTile
      label={getText('fields.premiumSar')}
      value={formatMoney(premiumSar)}
      caption={getText('policies.premiumCaption')}
    />
    <AmountTile
      label={getText('fields.deductibleSar')}
      value={deductibleSar > 0 ? formatMoney(deductibleSar) : getText('policies.noDeductible')}
      caption={getText(
        deductibleSar > 0 ? 'policies.deductibleCaption' : 'policies.noDeductibleCaption',
      )}
    />
  </Row>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACING.sm },
});

export default PolicyAmounts;
