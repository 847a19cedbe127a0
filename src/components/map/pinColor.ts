import type { LocalSurveyStatus } from '../../core/surveys/survey';
import { lightPalette } from '../../theme';
import { SURVEY_STATUS_APPEARANCE } from '../surveyStatus';

/** Pins have the same colours in both colour schemes. */
export function getPinColor(status: LocalSurveyStatus): string {
  return lightPalette.tones[SURVEY_STATUS_APPEARANCE[status].tone].accent;
}
