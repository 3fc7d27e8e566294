import { formatMoney, localizeDigits } from '@mizalla/rules/formatting';
import { getText } from '../../content';
import { formatTerm } from '../../utils/timestamps';
import Dialog from '../feedback/Dialog';
import PillGroup from '../forms/PillGroup';
import SubmitFooter from '../forms/SubmitFooter';
import ScrollBody from '../layout/ScrollBody';
import AcceptanceFields from './AcceptanceFields';
import RejectionFields from './RejectionFields';

const DECISION_OPTIONS = [
  { value: 'accept', label: getText('review.decisions.accept.name'), icon: 'check' },
  { value: 'reject', label: getText('review.decisions.reject.name'), icon: 'close' },
];

function describeConsequence(
  { decision, confirmation: { argument: body }, insurers },
  { applicant, requestedStart },
) {
  if (decision === 'reject')
    return getText('review.rejectConsequence', { reason: localizeDigits(body?.reason ?? '') });
  return getText('review.acceptConsequence', {
    name: applicant.fullName,
    insurer: insurers.items?.find(({ id }) => id === body?.insurerId)?.name ?? '',
    premium: formatMoney(body?.premiumSar ?? 0),
    term: formatTerm(requestedStart),
  });
}

/** The accept and reject forms. `decisionState` is a useDecision result. */
const DecisionPanel = ({ decisionState, application, warnings }) => {
  const { decision, form } = decisionState;
  const isAccepting = decision === 'accept';
  return (
    <>
      <ScrollBody gap="xs">
        <PillGroup
          label={getText('review.decision')}
          options={DECISION_OPTIONS}
          value={decision}
          onChange={decisionState.setDecision}
        />
        {isAccepting ? (
          <AcceptanceFields
            form={form}
            insurers={decisionState.insurers}
            requestedStart={application.requestedStart}
            isBackdated={warnings.some(({ code }) => code === 'start_date_passed')}
          />
        ) : (
          <RejectionFields form={form} />
        )}
      </ScrollBody>
      <SubmitFooter
        form={form}
        label={getText(`review.decisions.${decision}.submit`)}
        note={getText('review.finalNote')}
        onSubmit={decisionState.submitDecision}
      />
      <Dialog
        icon={isAccepting ? 'shield' : 'closeCircle'}
        tone={isAccepting ? 'success' : 'danger'}
        title={getText(`review.decisions.${decision}.title`)}
        message={describeConsequence(decisionState, application)}
        confirmLabel={getText(`review.decisions.${decision}.confirm`)}
        {...decisionState.confirmation.dialog}
      />
    </>
  );
};

export default DecisionPanel;
