import { useState } from 'react';
import { getErrorText } from '../content';

/** Runs `action` once the user confirms. `dialog` holds the props of a Dialog. */
export function useConfirmation(action) {
  const [state, setState] = useState({ isVisible: false });

  async function runAction() {
    setState({ ...state, isBusy: true, error: undefined });
    try {
      await action(state.argument);
      setState({ argument: state.argument, isVisible: false });
    } catch (error) {
      setState({ ...state, error: getErrorText(error) });
    }
  }

  const { argument, ...dialogState } = state;
  return {
    argument,
    askConfirmation: (newArgument) => setState({ argument: newArgument, isVisible: true }),
    dialog: {
      ...dialogState,
      onConfirm: runAction,
      onClose: () => setState({ argument, isVisible: false }),
    },
  };
}
