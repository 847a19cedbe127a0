import type { ReactElement } from 'react';

import { getErrorMessage } from '../../core/errorMessages';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
}

/** The failure of a save, shown beside the form that it belongs to. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  return error && <Notice tone="error" message={getErrorMessage(error)} />;
}
