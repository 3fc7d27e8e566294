import { isLowConfidence } from '@mizalla/rules/document-fields';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, SPACING, TONES } from '../../design-system/tokens';
import { getTextDirection } from '../../utils/labels';
import { splitChangedPart } from '../../utils/textDiff';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';
import IconLine from '../cards/IconLine';
import ListCard from '../cards/ListCard';

const MIN_TABLE_WIDTH = 480;

const ComparedValue = ({ text, otherText, isCorrected, ...textProps }) => {
  const { prefix, changed, suffix } = splitChangedPart(text, isCorrected ? otherText : text);
  const sharedProps = { ...textProps, direction: getTextDirection(text) };
  return (
    <AppText {...sharedProps}>
      {text === '' ? '–' : prefix}
      {changed !== '' && <Text style={styles.changed}>{changed}</Text>}
      {suffix}
    </AppText>
  );
};

const Confidence = ({ confidence }) => {
  if (confidence === undefined)
    return (
      <AppText variant="caption" color="muted">
        {getText('review.typed')}
      </AppText>
    );
  const text = getText('review.percentage', { percentage: Math.floor(confidence * 100) });
  return isLowConfidence({ confidence }) ? (
    <IconLine icon="warning" color="warning" text={text} />
  ) : (
    <AppText variant="caption" color="muted">
      {text}
    </AppText>
  );
};

const ColumnLabel = ({ name }) => (
  <AppText variant="caption" color="muted">
    {getText(`review.columns.${name}`)}
  </AppText>
);

const TableRow = ({ field, extracted, confirmed, confidence }) => (
  <Row gap="xs">
    <View style={styles.fieldCell}>{field}</View>
    <Column isFlexible>{extracted}</Column>
    <Column isFlexible>{confirmed}</Column>
    <View style={styles.confidenceCell}>{confidence}</View>
  </Row>
);

const StackedRow = ({ field, extracted, confirmed, confidence }) => (
  <>
    <Row isSpread>
      {field}
      {confidence}
    </Row>
    <Row isSpread>
      <ColumnLabel name="extracted" />
      {extracted}
    </Row>
    <Row isSpread>
      <ColumnLabel name="confirmed" />
      {confirmed}
    </Row>
  </>
);

/** Extracted beside confirmed values: four columns where they fit, and stacked on a phone. */
const ComparisonTable = ({ rows }) => {
  const isTable = useWindowDimensions().width >= MIN_TABLE_WIDTH;
  const RowLayout = isTable ? TableRow : StackedRow;
  return (
    <ListCard style={styles.card}>
      {isTable && (
        <View style={styles.row}>
          <TableRow
            field={<ColumnLabel name="field" />}
            extracted={<ColumnLabel name="extracted" />}
            confirmed={<ColumnLabel name="confirmed" />}
            confidence={<ColumnLabel name="confidence" />}
          />
        </View>
      )}
      {rows.map(({ key, extracted, confirmed, confidence, isCorrected }) => {
        const label = getText(`fields.${key}`);
        return (
          <View
            key={key}
            role="group"
            aria-label={isCorrected ? getText('review.correctedField', { label }) : label}
            style={[styles.row, isCorrected && styles.corrected]}
          >
            <RowLayout
              field={
                isCorrected ? (
                  <IconLine icon="edit" iconColor="warning" text={label} />
                ) : (
                  <AppText variant="label">{label}</AppText>
                )
              }
              extracted={
                <ComparedValue
                  variant="caption"
                  color="muted"
                  text={extracted}
                  otherText={confirmed}
                  isCorrected={isCorrected}
                />
              }
              confirmed={
                <ComparedValue
                  variant="label"
                  text={confirmed}
                  otherText={extracted}
                  isCorrected={isCorrected}
                />
              }
              confidence={<Confidence confidence={confidence} />}
            />
          </View>
        );
      })}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  corrected: { backgroundColor: TONES.warning.tint },
  changed: { backgroundColor: COLORS.highlight, textDecorationLine: 'underline' },
  fieldCell: { width: '24%' },
  confidenceCell: { width: '12%' },
});

export default ComparisonTable;
