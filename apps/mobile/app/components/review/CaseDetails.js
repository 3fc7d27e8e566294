import { DOCUMENT_KINDS } from '@mizalla/rules/constants';
import { isolateLeftToRight } from '@mizalla/rules/formatting';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getText } from '../../content';
import { RADII } from '../../design-system/tokens';
import { listComparisonRows } from '../../utils/comparisonRows';
import { formatVehicleTitle } from '../../utils/labels';
import { formatDay } from '../../utils/timestamps';
import StatusTag from '../applications/StatusTag';
import SubmittedFacts from '../applications/SubmittedFacts';
import WarningList from '../applications/WarningList';
import AppText from '../base/AppText/AppText';
import Plate from '../base/Plate/Plate';
import Row from '../base/Row/Row';
import Tag from '../base/Tag/Tag';
import DocumentPages from '../documents/DocumentPages';
import PillGroup from '../forms/PillGroup';
import ScrollBody from '../layout/ScrollBody';
import ComparisonTable from './ComparisonTable';

const CaseHeading = ({
  application: { applicant, status, reference, type, vehicle, submittedAt },
}) => (
  <View>
    <Row>
      <Row isWrapping gap="xs" style={styles.title}>
        <AppText role="heading" aria-level={2} variant="section">
          {applicant.fullName}
        </AppText>
        <StatusTag status={status} />
      </Row>
      <Plate vehicle={vehicle} />
    </Row>
    <AppText variant="caption" color="muted">
      {getText('review.caseCaption', {
        reference: isolateLeftToRight(reference),
        type: getText(`insuranceTypes.${type}`),
        vehicle: formatVehicleTitle(vehicle),
        date: formatDay(submittedAt),
      })}
    </AppText>
  </View>
);

const CaseDetails = ({ application, warnings, onOpenDocument, onCopy }) => {
  const [kind, setKind] = useState(DOCUMENT_KINDS[0]);
  const media = application.documents[kind];
  const countCorrections = (documentKind) =>
    listComparisonRows(application, documentKind).filter((row) => row.isCorrected).length;
  const correctionCount = DOCUMENT_KINDS.reduce(
    (count, documentKind) => count + countCorrections(documentKind),
    0,
  );
  // Typed fields start from the profile, so their agreement with it proves nothing.
  const wereAllExtracted = DOCUMENT_KINDS.every(
    (documentKind) => application.review?.extractions[documentKind]?.status === 'done',
  );
  const kindOptions = DOCUMENT_KINDS.map((value) => ({
    value,
    label: getText(`documents.kinds.${value}`),
    icon: countCorrections(value) > 0 ? 'edit' : undefined,
  }));

  return (
    <ScrollBody gap="xs">
      <CaseHeading application={application} />
      <Row isWrapping gap="xs">
        {application.status === 'under_review' && wereAllExtracted && warnings.length === 0 && (
          <Tag tone="success" icon="check" label={getText('review.noWarnings')} />
        )}
        {application.review && !wereAllExtracted && (
          <Tag icon="edit" label={getText('review.hasTypedData')} />
        )}
        {correctionCount > 0 && (
          <Tag
            tone="warning"
            icon="edit"
            label={getText('review.correctionCount', { count: correctionCount })}
          />
        )}
      </Row>
      <WarningList title={getText('review.warningsTitle')} warnings={warnings} />
      <PillGroup
        label={getText('documents.title')}
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
      <DocumentPages
        key={media.id}
        media={media}
        onOpenFullSize={() => onOpenDocument(media)}
        style={styles.viewer}
      />
      <ComparisonTable rows={listComparisonRows(application, kind)} />
      <SubmittedFacts application={application} onCopy={onCopy} />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1, rowGap: 0 },
  viewer: { flexGrow: 0, height: 340, borderRadius: RADII.card },
});

export default CaseDetails;
