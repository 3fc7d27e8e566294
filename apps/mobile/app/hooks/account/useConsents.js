import { api } from '../../store/api';
import { useIsOffline, useUser } from '../useStoreValues';
import { useToast } from '../useToast';

/** Returns the props of the reading consent's checkbox. `onGranted` runs once it is stored. */
export function useReadingConsent(onGranted) {
  const { readingConsentAt } = useUser();
  const isOffline = useIsOffline();
  const { showErrorToast } = useToast();
  const [saveConsent, { isLoading, originalArgs: pendingValue }] =
    api.useSaveReadingConsentMutation();

  async function changeConsent(isGranted) {
    const { error } = await saveConsent(isGranted);
    if (error) showErrorToast(error);
    else if (isGranted) onGranted?.();
  }

  return {
    isChecked: isLoading ? pendingValue : Boolean(readingConsentAt),
    isDisabled: isOffline || isLoading,
    onChange: changeConsent,
  };
}

export function useSharingConsents() {
  const { data, error, refetch } = api.useGetConsentsQuery();
  return { consents: data?.sharing, error, reload: refetch };
}
