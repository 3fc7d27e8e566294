import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import Button from '../../components/base/Button/Button';
import ConsentCheckbox from '../../components/forms/ConsentCheckbox';
import Footer from '../../components/layout/Footer';
import ScrollBody from '../../components/layout/ScrollBody';
import DocumentSlot from '../../components/wizard/DocumentSlot';
import ReuseOffer from '../../components/wizard/ReuseOffer';
import StepHeading from '../../components/wizard/StepHeading';
import { getText } from '../../content';
import { useDocumentsStep } from '../../hooks/wizard/useDocumentsStep';
import { getDocumentDestination } from '../../navigation/destinations';
import { findDocumentsBlocker } from '../../utils/draftBlockers';

const DocumentsStep = ({ wizard, navigation }) => {
  const { draft, documents, missingKinds, changeField } = wizard;
  const { uploaders, reusableDocuments, consent, reuseDocuments, retryExtraction } =
    useDocumentsStep(wizard);
  const openDocument = (media) => navigation.navigate(...getDocumentDestination(media));

  const reuseAndContinue = () => {
    reuseDocuments();
    if (reusableDocuments.length === missingKinds.length) navigation.navigate('review');
  };

  return (
    <>
      <ScrollBody>
        <StepHeading
          title={getText('wizard.documentsTitle')}
          rejectionReason={draft.rejectionReason}
        />
        {reusableDocuments.length > 0 && (
          <ReuseOffer
            documents={reusableDocuments}
            onOpenDocument={openDocument}
            onReuse={reuseAndContinue}
          />
        )}
        <ConsentCheckbox label={getText('documents.readingConsent')} {...consent} />
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentSlot
            key={kind}
            kind={kind}
            document={documents.find((document) => document.kind === kind)}
            uploader={uploaders[kind]}
            onOpenDocument={openDocument}
            onChangeField={(key, text) => changeField(kind, key, text)}
            onRetryExtraction={() => retryExtraction(kind)}
          />
        ))}
      </ScrollBody>
      <Footer
        note={getText('wizard.draftSaved')}
        warning={missingKinds.length > 0 && findDocumentsBlocker(wizard).text}
      >
        <Button
          variant={reusableDocuments.length > 0 ? 'secondary' : 'primary'}
          label={getText('common.next')}
          onPress={() => navigation.navigate('review')}
        />
      </Footer>
    </>
  );
};

export default DocumentsStep;
