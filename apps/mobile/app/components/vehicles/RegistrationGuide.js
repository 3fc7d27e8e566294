import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { COLORS, DOCUMENT_COLORS, RADII, SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';

const Placeholder = ({ width }) => <View style={[styles.placeholder, { width }]} />;

const Callout = ({ label, example }) => (
  <View style={styles.callout}>
    <AppText variant="small" color="selected">
      {label}
    </AppText>
    <AppText variant="small" direction="ltr">
      {example}
    </AppText>
  </View>
);

/** A drawn registration card that points out the VIN and the sequence number. */
const RegistrationGuide = () => (
  <View accessible role="img" aria-label={getText('vehicles.guideLabel')} style={styles.card}>
    <View style={styles.band}>
      <AppText variant="small">{getText('vehicles.guideTitle')}</AppText>
    </View>
    <Column gap="xs" style={styles.body}>
      <Row isSpread>
        <Placeholder width="50%" />
        <Placeholder width="25%" />
      </Row>
      <Row isSpread>
        <Callout label={getText('vehicles.guideVin')} example="JTXXXXXXXXX123456" />
        <Placeholder width="25%" />
      </Row>
      <Row isSpread>
        <Placeholder width="25%" />
        <Callout label={getText('vehicles.guideSequence')} example="١٢٣٤٥٦٧٨٩" />
      </Row>
    </Column>
  </View>
);

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.field,
    overflow: 'hidden',
    backgroundColor: DOCUMENT_COLORS.registration.wash,
  },
  band: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    backgroundColor: DOCUMENT_COLORS.registration.stroke,
  },
  body: { padding: SPACING.sm },
  placeholder: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: DOCUMENT_COLORS.registration.stroke,
  },
  callout: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1.5,
    borderColor: COLORS.accent,
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.paper,
  },
});

export default RegistrationGuide;
