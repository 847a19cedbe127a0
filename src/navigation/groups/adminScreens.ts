import { ExportScreen } from '../../screens/admin/exports/ExportScreen';
import { InviteDetailScreen } from '../../screens/admin/invites/InviteDetailScreen';
import { InviteListScreen } from '../../screens/admin/invites/InviteListScreen';
import { NewInviteScreen } from '../../screens/admin/invites/NewInviteScreen';
import { EarlierSubmissionScreen } from '../../screens/admin/review/EarlierSubmissionScreen';
import { MatchingSurveysScreen } from '../../screens/admin/review/MatchingSurveysScreen';
import { ReviewListScreen } from '../../screens/admin/review/ReviewListScreen';
import { ReviewSurveyScreen } from '../../screens/admin/review/ReviewSurveyScreen';
import { FormSummaryScreen } from '../../screens/admin/summary/FormSummaryScreen';
import { TeamScreen } from '../../screens/admin/team/TeamScreen';

export const adminScreens = {
  ReviewList: ReviewListScreen,
  MatchingSurveys: MatchingSurveysScreen,
  ReviewSurvey: ReviewSurveyScreen,
  EarlierSubmission: EarlierSubmissionScreen,
  FormSummary: FormSummaryScreen,
  Export: ExportScreen,
  InviteList: InviteListScreen,
  NewInvite: NewInviteScreen,
  InviteDetail: InviteDetailScreen,
  Team: TeamScreen,
};
