import { buildCoverageTemplate } from '@mizalla/rules/coverage';
import { View } from 'react-native';
import { getText } from '../../content';
import Card from '../base/Card/Card';
import Column from '../base/Column/Column';
import Divider from '../base/Divider/Divider';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import SelectionMark from '../base/SelectionMark/SelectionMark';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import IconLine from '../cards/IconLine';
import Banner from '../feedback/Banner';

const TYPE_ICONS = { comprehensive: 'umbrella', third_party: 'people' };

const listItems = (type) => buildCoverageTemplate(type, null).map(({ item }) => item);

const InsuranceTypeCard = ({ type, isSelected, openApplication, onSelect, onOpenApplication }) => {
  const heading = (
    <Row>
      <IconWell icon={TYPE_ICONS[type]} color={openApplication ? 'muted' : 'accent'} />
      <TitleBlock
        title={getText(`insuranceTypes.${type}`)}
        caption={getText(`wizard.typeCaptions.${type}`)}
      />
      {!openApplication && <SelectionMark isSelected={isSelected} />}
    </Row>
  );

  if (openApplication) {
    return (
      <Card>
        <View accessible role="radio" aria-checked={false} aria-disabled>
          {heading}
        </View>
        <Banner
          tone="warning"
          icon="hourglass"
          text={getText('errors.application_already_open')}
          actionLabel={getText('applications.open')}
          onPress={() => onOpenApplication(openApplication.id)}
        />
      </Card>
    );
  }

  const [liabilityItem, ...ownDamageItems] = listItems(type);
  const excludedItems = listItems('comprehensive').filter(
    (item) => !listItems(type).includes(item),
  );
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onSelect}>
      {heading}
      <Divider />
      <Column gap="xxs">
        <IconLine icon="check" iconColor="success" text={liabilityItem} />
        {ownDamageItems.length > 0 && (
          <IconLine icon="check" iconColor="success" text={ownDamageItems.join('، ')} />
        )}
        {excludedItems.length > 0 && (
          <IconLine
            icon="close"
            color="muted"
            text={getText('wizard.notCovered', { items: excludedItems.join('، ') })}
          />
        )}
      </Column>
    </Card>
  );
};

export default InsuranceTypeCard;
