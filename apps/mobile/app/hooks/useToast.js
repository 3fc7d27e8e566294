import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorText } from '../content';
import { setToast } from '../store/toastSlice';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function useToast() {
  const dispatch = useDispatch();
  return {
    showToast: useCallback(
      (title, options) => dispatch(setToast({ title, ...options })),
      [dispatch],
    ),
    showErrorToast(error) {
      if (error.code !== 'aborted')
        dispatch(setToast({ title: getErrorText(error), icon: 'error', isLong: true }));
    },
  };
}

/** Returns the visible toast, announces it to screen readers and hides it after its duration. */
export function useVisibleToast() {
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.toast);
  const hideToast = useCallback(() => dispatch(setToast(null)), [dispatch]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(hideToast, toast.isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return { toast, hideToast };
}
