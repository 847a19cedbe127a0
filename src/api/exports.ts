import type { ApiClient, DownloadOptions } from './client';
import type { ExportEstimate, FormSummary, operations } from './types';

type SummaryQuery = operations['get_form_summary']['parameters']['query'];
type EstimateQuery = operations['get_export_estimate']['parameters']['query'];
type ExportQuery = operations['export_form']['parameters']['query'];
type ReportQuery = operations['get_survey_report']['parameters']['query'];

export function fetchFormSummary(
  api: ApiClient,
  formId: string,
  query: SummaryQuery,
): Promise<FormSummary> {
  return api.requestJson('GET', `/forms/${formId}/summary`, { query });
}

export function fetchExportEstimate(
  api: ApiClient,
  formId: string,
  query: EstimateQuery,
): Promise<ExportEstimate> {
  return api.requestJson('GET', `/forms/${formId}/export/estimate`, { query });
}

export function downloadFormExport(
  api: ApiClient,
  formId: string,
  options: DownloadOptions & { query: ExportQuery },
): Promise<void> {
  return api.downloadFile(`/forms/${formId}/export`, options);
}

export function downloadSurveyReport(
  api: ApiClient,
  surveyId: string,
  options: DownloadOptions & { query: ReportQuery },
): Promise<void> {
  return api.downloadFile(`/surveys/${surveyId}/report`, options);
}
