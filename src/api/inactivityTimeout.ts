import { AppError, getErrorCode } from '../core/errors';

interface Exchange {
  signal: AbortSignal;
  /** Restarts the timeout. */
  reportActivity: () => void;
}

interface TimeoutOptions {
  timeoutMs: number;
  cancelSignal?: AbortSignal;
}

/** Runs a network operation, and aborts it after `timeoutMs` without activity or on cancellation. */
export async function runWithInactivityTimeout<Result>(
  { timeoutMs, cancelSignal }: TimeoutOptions,
  operation: (exchange: Exchange) => Promise<Result>,
): Promise<Result> {
  const timeoutController = new AbortController();
  const signal = AbortSignal.any([
    timeoutController.signal,
    ...(cancelSignal ? [cancelSignal] : []),
  ]);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportActivity(): void {
    clearTimeout(timer);
    timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  }

  reportActivity();
  try {
    return await operation({ signal, reportActivity });
  } catch (cause) {
    if (cancelSignal?.aborted) {
      throw new AppError('cancelled', 'request aborted by its caller', { cause });
    }
    if (timeoutController.signal.aborted) {
      throw new AppError('timeout', `no activity for timeoutMs=${timeoutMs}`, { cause });
    }
    const code = getErrorCode(cause) === 'storage_full' ? 'storage_full' : 'no_connection';
    throw new AppError(code, String(cause));
  } finally {
    clearTimeout(timer);
  }
}
