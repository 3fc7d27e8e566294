import { describeCoverage, formatCoverageLimit } from '@mizalla/rules/coverage';
import { formatMoney } from '@mizalla/rules/formatting';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';
import ListCard from '../cards/ListCard';
import Section from '../layout/Section';
import CoverageRow from './CoverageRow';

const CoverageSection = ({ policy }) => {
  const { rows, sharedSumInsuredSar } = describeCoverage(policy);
  const renderRows = (sharesSumInsured) =>
    rows
      .filter((row) => row.sharesSumInsured === sharesSumInsured)
      .map(({ item, explanation, limitSar }, index) => (
        <CoverageRow
          key={index}
          item={item}
          explanation={explanation ?? getText('policies.customCoverage')}
          limitText={
            sharesSumInsured ? getText('policies.withinSumInsured') : formatCoverageLimit(limitSar)
          }
        />
      ));

  return (
    <Section title={getText('policies.coverageTitle')} note={getText('fields.limitSar')}>
      {sharedSumInsuredSar && (
        <ListCard>
          <View style={styles.sumInsured}>
            <Row isSpread>
              <AppText variant="strong">{getText('policies.sumInsured')}</AppText>
              <AppText variant="section">{formatMoney(sharedSumInsuredSar)}</AppText>
            </Row>
            <AppText variant="caption" color="muted">
              {getText('policies.sumInsuredNote')}
            </AppText>
          </View>
          {renderRows(true)}
        </ListCard>
      )}
      {rows.some((row) => !row.sharesSumInsured) && <ListCard>{renderRows(false)}</ListCard>}
    </Section>
  );
};

const styles = StyleSheet.create({
  sumInsured: { paddingVertical: SPACING.xs },
});

export default CoverageSection;
