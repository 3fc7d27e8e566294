import { StyleSheet, View } from 'react-native';
import { getTextDirection } from '../../utils/labels';
import AppText from '../base/AppText/AppText';
import Row from '../base/Row/Row';

const FactGrid = ({ facts, isTwoColumn = false }) => (
  <Row isWrapping align="flex-start">
    {facts.map(({ label, value, color }) => (
      <View key={label} accessible style={[styles.fact, isTwoColumn && styles.half]}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="value" color={color} direction={getTextDirection(value)}>
          {value}
        </AppText>
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  fact: { flexGrow: 1, flexShrink: 1 },
  half: { minWidth: '45%' },
});

export default FactGrid;
