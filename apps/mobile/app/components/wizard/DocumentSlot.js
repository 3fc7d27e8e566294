import { View } from 'react-native';
import { getText } from '../../content';
import { formatFieldValue } from '../../utils/fieldValues';
import Card from '../base/Card/Card';
import Divider from '../base/Divider/Divider';
import FactGrid from '../cards/FactGrid';
import IconLine from '../cards/IconLine';
import DocumentFields from '../documents/DocumentFields';
import DocumentHeading from '../documents/DocumentHeading';
import DocumentUploader from '../documents/DocumentUploader';
import ExtractionNotice from '../documents/ExtractionNotice';
import ExtractionTag from '../documents/ExtractionTag';
import Skeleton from '../feedback/Skeleton';

const listExtractedFacts = (fields) =>
  fields
    .filter(({ isRequired, value }) => isRequired && value)
    .map(({ key, value, needsCheck }) => ({
      label: getText(`fields.${key}`),
      value: formatFieldValue(key, value),
      color: needsCheck ? 'warning' : 'ink',
    }));

const SlotContent = ({ document, onChangeField, onRetryExtraction }) => {
  const { media, extraction, fields, needsManualEntry, pendingFieldCount } = document;
  if (extraction.status === 'pending') return <Skeleton shape="lines" />;
  if (needsManualEntry) {
    return (
      <View>
        <ExtractionNotice media={media} extraction={extraction} onRetry={onRetryExtraction} />
        <DocumentFields
          isAlwaysEditable
          fields={fields.filter(({ isRequired }) => isRequired)}
          onChange={onChangeField}
        />
      </View>
    );
  }
  return (
    <>
      <FactGrid isTwoColumn facts={listExtractedFacts(fields)} />
      {pendingFieldCount > 0 && (
        <IconLine icon="scan" color="warning" text={getText('wizard.checkNextStep')} />
      )}
    </>
  );
};

const DocumentSlot = ({ kind, document, uploader, onOpenDocument, ...contentProps }) => (
  <Card role="group" aria-label={getText(`documents.kinds.${kind}`)} isDashed={!document}>
    <DocumentHeading kind={kind} media={document?.media} onOpen={onOpenDocument}>
      {document && <ExtractionTag status={document.extraction.status} />}
    </DocumentHeading>
    {document && <Divider />}
    {document && <SlotContent key={document.media.id} document={document} {...contentProps} />}
    <DocumentUploader
      kind={kind}
      uploader={uploader}
      hasDocument={Boolean(document) && document.extraction.status !== 'failed'}
    />
  </Card>
);

export default DocumentSlot;
