import { createContext, use, useCallback } from 'react';

import { getErrorMessage } from '../core/errorMessages';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('ShowToastContext has no provider above this component');
});

export function useToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

/** Returns a function that shows the user's message for an error. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback((error) => showToast({ message: getErrorMessage(error) }), [showToast]);
}
