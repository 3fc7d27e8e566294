import { formatMoney, localizeDigits } from '@mizalla/rules/formatting';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { SPACING } from '../../design-system/tokens';
import { formatFieldValue } from '../../utils/fieldValues';
import FactGrid from '../cards/FactGrid';
import FactRow from '../cards/FactRow';
import ListCard from '../cards/ListCard';

const VehicleFactsCard = ({ vehicle, onCopy }) => (
  <ListCard>
    <View style={styles.grid}>
      <FactGrid
        facts={[
          { label: getText('fields.year'), value: localizeDigits(vehicle.year) },
          { label: getText('fields.usage'), value: getText(`vehicles.usages.${vehicle.usage}`) },
          {
            label: getText('fields.valueSar'),
            value: vehicle.valueSar ? formatMoney(vehicle.valueSar) : getText('vehicles.noValue'),
          },
        ]}
      />
    </View>
    {['vin', 'sequenceNumber'].map((key) => (
      <FactRow
        key={key}
        label={getText(`fields.${key}`)}
        value={formatFieldValue(key, vehicle[key])}
        onCopy={() => onCopy(vehicle[key])}
      />
    ))}
  </ListCard>
);

const styles = StyleSheet.create({
  grid: { paddingVertical: SPACING.sm },
});

export default VehicleFactsCard;
