import type { StaticScreenProps } from '@react-navigation/native';

import type { FormStep } from '../../api/types';

export function FormPreviewScreen(
  _props: StaticScreenProps<{ name: string; steps: FormStep[] }>,
): null {
  return null;
}
