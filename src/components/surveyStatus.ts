import type { LocalSurveyStatus } from '../core/surveys/survey';
import type { StatusChipProps } from './ui';

export const SURVEY_STATUS_APPEARANCE: Record<LocalSurveyStatus, Required<StatusChipProps>> = {
  draft: { label: 'Draft', tone: 'warning', icon: 'pencil' },
  submitted: { label: 'Submitted', tone: 'info', icon: 'send' },
  synced: { label: 'Synced', tone: 'success', icon: 'check-circle' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'alert-circle' },
};
