import WarningList from '../../components/applications/WarningList';
import Button from '../../components/base/Button/Button';
import Banner from '../../components/feedback/Banner';
import Footer from '../../components/layout/Footer';
import ScrollBody from '../../components/layout/ScrollBody';
import DocumentReviewCard from '../../components/wizard/DocumentReviewCard';
import StepHeading from '../../components/wizard/StepHeading';
import { getText } from '../../content';
import { getDocumentDestination } from '../../navigation/destinations';
import { findDocumentsBlocker } from '../../utils/draftBlockers';
import { findDraftWarnings, sortByReviewNeed } from '../../utils/draftDocuments';

const ReviewStep = ({ wizard, navigation }) => {
  const { draft, documents, changeField } = wizard;
  const blocker = findDocumentsBlocker(wizard);
  const warnings = findDraftWarnings(wizard).filter(({ documentKind }) => documentKind);
  return (
    <>
      <ScrollBody>
        <StepHeading
          title={getText('wizard.reviewTitle')}
          rejectionReason={draft.rejectionReason}
        />
        {blocker ? (
          <Banner
            tone="warning"
            icon="scan"
            text={blocker.text}
            onPress={
              blocker.step === 'documents' ? () => navigation.navigate('documents') : undefined
            }
          />
        ) : (
          <Banner tone="success" text={getText('wizard.allComplete')} />
        )}
        {sortByReviewNeed(documents).map((document) => (
          <DocumentReviewCard
            key={`${document.kind}-${document.extraction.status}`}
            document={document}
            hasWarnings={warnings.some(({ documentKind }) => documentKind === document.kind)}
            onChangeField={(key, text) => changeField(document.kind, key, text)}
            onOpenDocument={(media) => navigation.navigate(...getDocumentDestination(media))}
          />
        ))}
        <WarningList
          title={getText('wizard.warningsTitle')}
          warnings={warnings}
          note={getText('wizard.warningsNote')}
        />
      </ScrollBody>
      <Footer>
        <Button label={getText('common.next')} onPress={() => navigation.navigate('send')} />
      </Footer>
    </>
  );
};

export default ReviewStep;
