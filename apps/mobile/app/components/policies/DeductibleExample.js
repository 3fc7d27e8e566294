import { formatMoney } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import ProgressBar from '../base/ProgressBar/ProgressBar';
import FactGrid from '../cards/FactGrid';
import Section from '../layout/Section';

const EXAMPLE_COST_STEP_SAR = 5000;

const DeductibleExample = ({ deductibleSar }) => {
  const repairCostSar =
    Math.ceil((deductibleSar * 3) / EXAMPLE_COST_STEP_SAR) * EXAMPLE_COST_STEP_SAR;
  return (
    <Section title={getText('policies.deductibleTitle')}>
      <Card>
        <AppText variant="caption">
          {getText('policies.deductibleExample', { cost: formatMoney(repairCostSar) })}
        </AppText>
        <ProgressBar
          fraction={deductibleSar / repairCostSar}
          color="accent"
          label={getText('policies.deductibleCaption')}
        />
        <FactGrid
          facts={[
            {
              label: getText('policies.youPay'),
              value: formatMoney(deductibleSar),
              color: 'selected',
            },
            {
              label: getText('policies.insurerPays'),
              value: formatMoney(repairCostSar - deductibleSar),
            },
          ]}
        />
      </Card>
    </Section>
  );
};

export default DeductibleExample;
