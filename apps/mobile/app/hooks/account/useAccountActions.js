import { useDispatch } from 'react-redux';
import { getText } from '../../content';
import { eraseAccount, signOut, signOutEverywhere } from '../../store/sessionThunks';
import { useConfirmation } from '../useConfirmation';
import { useToast } from '../useToast';

export function useAccountActions() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  return {
    signOutConfirmation: useConfirmation(() => dispatch(signOut())),
    signOutEverywhereConfirmation: useConfirmation(() => dispatch(signOutEverywhere())),
    deletionConfirmation: useConfirmation(async () => {
      await dispatch(eraseAccount());
      showToast(getText('account.deleted'));
    }),
  };
}
