import { formatVehicleName } from '@mizalla/rules/formatting';
import { StyleSheet } from 'react-native';
import { getText } from '../../content';
import { COLORS, SPACING } from '../../design-system/tokens';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import IconButton from '../base/IconButton/IconButton';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import MenuRow from '../cards/MenuRow';

const DraftCard = ({ step, vehicle, onContinue, onDiscard }) => (
  <Card tone="info" style={styles.card}>
    <Row gap="xxs">
      <Column isFlexible>
        <MenuRow
          picture={<IconWell icon="edit" color="link" backgroundColor={COLORS.paper} />}
          title={getText('draft.continue')}
          caption={getText('draft.progress', {
            vehicle: vehicle ? formatVehicleName(vehicle) : getText('wizard.title'),
            step: getText(`wizard.steps.${step}`),
          })}
          onPress={onContinue}
        />
      </Column>
      <IconButton icon="trash" label={getText('draft.discard')} onPress={onDiscard} />
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingEnd: SPACING.xxs },
});

export default DraftCard;
