import { StyleSheet } from 'react-native';
import { SPACING } from '../../design-system/tokens';
import AppText from '../base/AppText/AppText';
import Column from '../base/Column/Column';
import Row from '../base/Row/Row';

const Section = ({ title, note, children }) => (
  <Column gap="xs" style={styles.section}>
    <Row isSpread>
      <AppText role="heading" aria-level={2} variant="section">
        {title}
      </AppText>
      {note && (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      )}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
});

export default Section;
