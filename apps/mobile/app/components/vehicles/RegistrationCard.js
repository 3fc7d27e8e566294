import { formatDate } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import { formatDay } from '../../utils/timestamps';
import Card from '../base/Card/Card';
import DocumentHeading from '../documents/DocumentHeading';
import DocumentUploader from '../documents/DocumentUploader';

function describeRegistration({ registration, registrationExpiryDate }, today) {
  if (registrationExpiryDate) {
    return getText(registrationExpiryDate < today ? 'policies.endedOn' : 'policies.endsOn', {
      date: formatDate(registrationExpiryDate),
    });
  }
  return registration
    ? getText('vehicles.addedOn', { date: formatDay(registration.uploadedAt) })
    : undefined;
}

const RegistrationCard = ({ vehicle, today, uploader, onOpenDocument }) => (
  <Card isDashed={!vehicle.registration}>
    <DocumentHeading
      kind="registration"
      media={vehicle.registration}
      caption={describeRegistration(vehicle, today)}
      onOpen={onOpenDocument}
    />
    <DocumentUploader
      kind="registration"
      uploader={uploader}
      hasDocument={Boolean(vehicle.registration)}
    />
  </Card>
);

export default RegistrationCard;
