import type { StaticScreenProps } from '@react-navigation/native';

export function WizardScreen(_props: StaticScreenProps<{ surveyId: string }>): null {
  return null;
}
