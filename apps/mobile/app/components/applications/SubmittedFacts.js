import { getText } from '../../content';
import Section from '../layout/Section';
import VehicleFactsCard from '../vehicles/VehicleFactsCard';
import RecordCard from './RecordCard';

const APPLICANT_KEYS = ['fullName', 'nationalId', 'mobile', 'birthDate', 'city'];

/** The applicant and the vehicle as they were at submission. */
const SubmittedFacts = ({ application, onCopy }) => (
  <>
    <Section title={getText('applications.applicant')}>
      <RecordCard record={application.applicant} keys={APPLICANT_KEYS} />
    </Section>
    <Section title={getText('applications.vehicleFacts')}>
      <VehicleFactsCard vehicle={application.vehicle} onCopy={onCopy} />
    </Section>
  </>
);

export default SubmittedFacts;
