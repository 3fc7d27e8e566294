import { useCallback, useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { updateDraft } from '../../store/draftSlice';
import { createDraft } from '../../store/draftThunks';

/** Tracks the wizard's step in the draft, and creates a draft when a link opens the wizard. */
export function useWizardDraft() {
  const store = useStore();
  useEffect(() => {
    if (!store.getState().draft) store.dispatch(createDraft());
  }, [store]);
  return {
    savedStep: useSelector((state) => state.draft?.step),
    saveStep: useCallback((step) => store.dispatch(updateDraft({ step })), [store]),
  };
}
