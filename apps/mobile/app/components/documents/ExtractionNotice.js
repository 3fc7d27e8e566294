import { getText } from '../../content';
import Banner from '../feedback/Banner';

const RETRYABLE_ERRORS = ['timeout', 'interrupted'];

/** Says why a document's fields have to be typed. */
const ExtractionNotice = ({
  media: { kind, pageCount },
  extraction: { status, error, detectedKind },
  onRetry,
}) => {
  if (pageCount === null) return <Banner tone="danger" text={getText('documents.lockedPdf')} />;
  if (status === 'unread') return <Banner tone="neutral" text={getText('documents.unread')} />;
  if (status !== 'failed') return null;

  if (pageCount > 1 && !RETRYABLE_ERRORS.includes(error))
    return <Banner tone="warning" text={getText('documents.firstPageOnly')} />;

  const text = getText(`documents.failures.${error}`, {
    expected: getText(`documents.kinds.${kind}`),
    detected: getText(`documents.kinds.${detectedKind ?? kind}`),
  });
  return (
    <Banner
      tone="warning"
      text={text}
      actionLabel={getText('documents.readAgain')}
      onPress={RETRYABLE_ERRORS.includes(error) ? onRetry : undefined}
    />
  );
};

export default ExtractionNotice;
