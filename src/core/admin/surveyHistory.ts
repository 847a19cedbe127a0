import type { HistoryEntry, Rejection } from '../../api/types';

export type HistoryEvent =
  | { kind: 'submitted' | 'resubmitted'; submission: HistoryEntry; isCurrent: boolean }
  | { kind: 'rejected'; rejection: Rejection };

/** Returns events newest first. It keeps the server's order, since a phone's clock may be wrong. */
export function listHistoryEvents(submissions: HistoryEntry[]): HistoryEvent[] {
  const events: HistoryEvent[] = [];
  submissions.forEach((submission, index) => {
    const isCurrent = index === submissions.length - 1;
    events.unshift({ kind: index === 0 ? 'submitted' : 'resubmitted', submission, isCurrent });
    if (submission.rejection) {
      events.unshift({ kind: 'rejected', rejection: submission.rejection });
    }
  });
  return events;
}
