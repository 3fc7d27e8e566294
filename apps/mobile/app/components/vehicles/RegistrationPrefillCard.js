import { getText } from '../../content';
import Card from '../base/Card/Card';
import IconWell from '../base/IconWell/IconWell';
import Row from '../base/Row/Row';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import DocumentHeading from '../documents/DocumentHeading';
import DocumentUploader from '../documents/DocumentUploader';
import ExtractionNotice from '../documents/ExtractionNotice';
import ExtractionTag from '../documents/ExtractionTag';
import Banner from '../feedback/Banner';
import Skeleton from '../feedback/Skeleton';
import ConsentCheckbox from '../forms/ConsentCheckbox';

/** The vehicle form's first card. `registration` is a useRegistrationExtraction result. */
const RegistrationPrefillCard = ({ registration, onOpenDocument }) => {
  const { media, extraction, consent, uploader, extractRegistration } = registration;
  return (
    <Card>
      {media ? (
        <DocumentHeading kind="registration" media={media} onOpen={onOpenDocument}>
          <ExtractionTag status={extraction.status} />
        </DocumentHeading>
      ) : (
        <Row>
          <IconWell icon="scan" />
          <TitleBlock
            title={getText('vehicles.readerTitle')}
            caption={getText('vehicles.readerCaption')}
          />
        </Row>
      )}
      {extraction?.status === 'pending' && <Skeleton shape="lines" />}
      {extraction?.status === 'done' && (
        <Banner tone="success" text={getText('vehicles.readerDone')} />
      )}
      {extraction && (
        <ExtractionNotice media={media} extraction={extraction} onRetry={extractRegistration} />
      )}
      {(!media || !consent.isChecked) && (
        <ConsentCheckbox label={getText('documents.readingConsent')} {...consent} />
      )}
      <DocumentUploader
        kind="registration"
        uploader={uploader}
        hasDocument={Boolean(media) && extraction.status !== 'failed'}
      />
    </Card>
  );
};

export default RegistrationPrefillCard;
