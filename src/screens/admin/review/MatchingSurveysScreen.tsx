import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ReviewQuery } from '../../../api/review';
import { Screen, StackHeader } from '../../../components/layout';
import { StateMessage } from '../../../components/ui';
import { ReceivedSurveyList } from './ReceivedSurveyList';

type MatchingSurveysScreenProps = StaticScreenProps<{
  title: string;
  subtitle: string;
  filter: ReviewQuery;
}>;

/** Lists the surveys behind a count on another screen. */
export function MatchingSurveysScreen({ route }: MatchingSurveysScreenProps): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle, filter } = route.params;
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} />
      <ReceivedSurveyList
        filter={filter}
        emptyState={
          <StateMessage
            icon="clipboard-search-outline"
            title="No surveys here"
            message="Any that are still on a phone will show once they sync."
            secondaryAction={{
              label: 'Review all surveys',
              onPress: () => navigation.dispatch(StackActions.replace('ReviewList')),
            }}
          />
        }
      />
    </Screen>
  );
}
