import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new operation. It also aborts when the component unmounts. */
  createCancelSignal: () => AbortSignal;
  cancelOperation: () => void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createCancelSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
