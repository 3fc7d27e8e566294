import { buildCoverageTemplate } from '@mizalla/rules/coverage';
import { isolateLeftToRight } from '@mizalla/rules/formatting';
import { acceptanceSchema, rejectionSchema } from '@mizalla/rules/schemas';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { getText } from '../../content';
import { api } from '../../store/api';
import { saveDecisionForms } from '../../store/decisionFormsSlice';
import { selectUser } from '../../store/sessionSlice';
import { formatFieldValue, formatFieldValues } from '../../utils/fieldValues';
import { useConfirmation } from '../useConfirmation';
import { useSchemaForm } from '../useSchemaForm';
import { useUser } from '../useStoreValues';
import { useToast } from '../useToast';

function buildAcceptanceDefaults({ type, vehicle }) {
  return {
    insurerId: '',
    policyNumber: '',
    premiumSar: '',
    deductibleSar: type === 'third_party' ? formatFieldValue('deductibleSar', 0) : '',
    coverage: buildCoverageTemplate(type, vehicle.valueSar).map((row) =>
      formatFieldValues(['item', 'limitSar'], row),
    ),
  };
}

/** Calls `onFinished` once, when this reviewer or a colleague decides the open case. */
export function useDecision(application, onFinished) {
  const user = useUser();
  const { showToast } = useToast();
  const insurersQuery = api.useGetInsurersQuery(undefined, { refetchOnMountOrArgChange: true });
  const [decideApplication] = api.useDecideApplicationMutation();
  const store = useStore();
  const [savedValues] = useState(() => store.getState().decisionForms[application.id] ?? {});
  const [decision, setDecision] = useState('accept');
  const isFinished = useRef(application.status !== 'under_review');
  const forms = {
    accept: useSchemaForm(
      acceptanceSchema,
      savedValues.accept ?? buildAcceptanceDefaults(application),
    ),
    reject: useSchemaForm(rejectionSchema, savedValues.reject ?? { reason: '' }),
  };
  const form = forms[decision];

  const getAcceptanceValues = forms.accept.getValues;
  const getRejectionValues = forms.reject.getValues;
  useEffect(
    () => () => {
      // Cloned, because the store freezes what it holds and the form library mutates its values.
      const values = structuredClone({
        accept: getAcceptanceValues(),
        reject: getRejectionValues(),
      });
      if (selectUser(store.getState()))
        store.dispatch(saveDecisionForms({ applicationId: application.id, values }));
    },
    [store, application.id, getAcceptanceValues, getRejectionValues],
  );

  function finishCase(outcome) {
    if (isFinished.current) return;
    isFinished.current = true;
    const message = getText(`review.outcomes.${outcome}`, {
      reference: isolateLeftToRight(application.reference),
    });
    showToast(message, outcome === 'colleague' ? { icon: 'info', isLong: true } : {});
    onFinished();
  }

  useEffect(() => {
    if (application.status !== 'under_review' && application.reviewerId !== user.id)
      finishCase('colleague');
  });

  const confirmation = useConfirmation(async (body) => {
    const { error } = await decideApplication({ applicationId: application.id, decision, body });
    if (!error) finishCase(decision);
    else if (error.code === 'application_already_decided') finishCase('colleague');
    else form.showRequestError(error);
  });

  return {
    decision,
    setDecision,
    form,
    confirmation,
    insurers: {
      items: insurersQuery.data,
      error: insurersQuery.error,
      reload: insurersQuery.refetch,
    },

    submitDecision: form.handleSubmit((body) => confirmation.askConfirmation(body)),
  };
}
