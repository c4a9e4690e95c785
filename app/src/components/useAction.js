import {useRef, useState} from 'react';
import {useIsConfirmationOpen} from './Confirmation.jsx';
import {useErrorToast} from './Toast.jsx';

/**
 * Wraps an asynchronous user action: ignores a second tap while it runs and shows a failure as a toast.
 * Returns `[runAction, isPending]`; `isPending` is false while the action waits for a confirmation.
 */
export function useAction(action) {
  const [isPending, setIsPending] = useState(false);
  const isConfirming = useIsConfirmationOpen(isPending);
  const showErrorToast = useErrorToast();
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showErrorToast(error);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }
  return [runAction, isPending && !isConfirming];
}
