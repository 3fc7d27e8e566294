import { useState } from 'react';
import { getText } from '../../content';
import { sortByReviewNeed } from '../../utils/draftDocuments';
import Button from '../base/Button/Button';
import Card from '../base/Card/Card';
import Icon from '../base/Icon/Icon';
import Row from '../base/Row/Row';
import Tag from '../base/Tag/Tag';
import TitleBlock from '../base/TitleBlock/TitleBlock';
import Touchable from '../base/Touchable/Touchable';
import DocumentFields from '../documents/DocumentFields';
import DocumentThumbnail from '../documents/DocumentThumbnail';
import ExtractionTag from '../documents/ExtractionTag';
import Skeleton from '../feedback/Skeleton';

const ReviewTag = ({ document }) => {
  if (document.extraction.status === 'pending') return <ExtractionTag status="pending" />;
  if (document.pendingFieldCount > 0)
    return <Tag tone="warning" icon="scan" label={getText('wizard.needsReview')} />;
  return <Tag tone="success" icon="check" label={getText('wizard.ready')} />;
};

const DocumentReviewCard = ({ document, hasWarnings, onChangeField, onOpenDocument }) => {
  const { kind, media, extraction, fields, neededReview, pendingFieldCount } = document;
  const [isOpen, setIsOpen] = useState(neededReview || hasWarnings || pendingFieldCount > 0);
  const name = getText(`documents.kinds.${kind}`);
  const isExtracting = extraction.status === 'pending';
  return (
    <Card role="group" aria-label={name} gap="xs">
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row isWrapping gap="xs">
          <DocumentThumbnail media={media} />
          <TitleBlock title={name} minWidth={70} />
          <ReviewTag document={document} />
          <Icon name={isOpen ? 'collapse' : 'expand'} color="muted" />
        </Row>
      </Touchable>
      {isOpen && isExtracting && <Skeleton shape="lines" />}
      {isOpen && !isExtracting && (
        <>
          <DocumentFields
            showsEmptyErrors
            fields={sortByReviewNeed(fields)}
            onChange={onChangeField}
          />
          <Button
            isSmall
            variant="secondary"
            icon="view"
            label={getText('documents.viewImage')}
            onPress={() => onOpenDocument(media)}
          />
        </>
      )}
    </Card>
  );
};

export default DocumentReviewCard;
