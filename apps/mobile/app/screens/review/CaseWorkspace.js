import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/base/AppText/AppText';
import LoadState from '../../components/feedback/LoadState';
import ScrollBody from '../../components/layout/ScrollBody';
import CaseDetails from '../../components/review/CaseDetails';
import ClosedCaseNotice from '../../components/review/ClosedCaseNotice';
import DecisionPanel from '../../components/review/DecisionPanel';
import PhoneCaseLayout from '../../components/review/PhoneCaseLayout';
import { getText } from '../../content';
import { COLORS, SPACING } from '../../design-system/tokens';
import { useDecision } from '../../hooks/review/useDecision';
import { useReviewCase } from '../../hooks/review/useReviewCase';
import { usePendingCases } from '../../hooks/review/useReviewQueue';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { getDocumentDestination } from '../../navigation/destinations';

const OpenCase = ({ application, warnings, isOwn, isWide, onFinished }) => {
  const navigation = useNavigation();
  const { copyText } = useDeviceActions();
  const { findNextCaseId } = usePendingCases();
  const decisionState = useDecision(application, () => onFinished(findNextCaseId(application.id)));
  const canDecide = application.status === 'under_review' && !isOwn;

  const details = (
    <CaseDetails
      application={application}
      warnings={warnings}
      onCopy={copyText}
      onOpenDocument={(media) => navigation.navigate(...getDocumentDestination(media))}
    />
  );
  const panel = (
    <DecisionPanel decisionState={decisionState} application={application} warnings={warnings} />
  );

  if (!isWide) {
    return (
      <PhoneCaseLayout
        application={application}
        canDecide={canDecide}
        details={details}
        decisionPanel={panel}
        onChooseDecision={decisionState.setDecision}
      />
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.detailsPane}>{details}</View>
      <View style={styles.decisionPane}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.decisionTitle}>
          {getText('review.decision')}
        </AppText>
        {canDecide ? (
          panel
        ) : (
          <ScrollBody>
            <ClosedCaseNotice application={application} />
          </ScrollBody>
        )}
      </View>
    </View>
  );
};

/** One case with its decision. `onFinished` receives the next case's id, if there is one. */
const CaseWorkspace = ({ applicationId, ...caseProps }) => {
  const { error, reload, ...reviewCase } = useReviewCase(applicationId);
  if (!reviewCase.application)
    return (
      <ScrollBody contentStyle={styles.pending}>
        <LoadState error={error} onRetry={reload} />
      </ScrollBody>
    );
  return <OpenCase key={applicationId} {...reviewCase} {...caseProps} />;
};

const styles = StyleSheet.create({
  pending: { paddingTop: SPACING.md },
  panes: { flex: 1, flexDirection: 'row' },
  detailsPane: { flex: 1, paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  decisionPane: {
    width: 344,
    borderStartWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.paper,
  },
  decisionTitle: { flexShrink: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});

export default CaseWorkspace;
