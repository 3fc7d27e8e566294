import { findMissingAddOns } from '@mizalla/rules/coverage';
import { USUAL_EXCLUSIONS } from '@mizalla/rules/coverage-catalogue';
import { getText } from '../../content';
import AppText from '../base/AppText/AppText';
import Card from '../base/Card/Card';
import IconLine from '../cards/IconLine';
import ListCard from '../cards/ListCard';
import Section from '../layout/Section';
import CoverageRow from './CoverageRow';

/** What policies of this type usually leave out. None of it is this policy's own terms. */
const GeneralGuidance = ({ policy }) => {
  const missingAddOns = findMissingAddOns(policy.coverage);
  return (
    <>
      {missingAddOns.length > 0 && (
        <Section title={getText('policies.addOnsTitle')} note={getText('policies.generalGuidance')}>
          <ListCard>
            {missingAddOns.map((addOn) => (
              <CoverageRow key={addOn.item} {...addOn} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section
        title={getText('policies.exclusionsTitle')}
        note={getText('policies.generalGuidance')}
      >
        <Card tone="neutral" gap="xxs">
          <AppText variant="label">{getText('policies.summaryNotice')}</AppText>
          {USUAL_EXCLUSIONS[policy.type].map((text) => (
            <IconLine key={text} icon="close" color="muted" text={text} />
          ))}
        </Card>
      </Section>
    </>
  );
};

export default GeneralGuidance;
