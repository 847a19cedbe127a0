import { useNavigation } from '@react-navigation/native';

import type { FormContent } from '../../../../core/forms/formContent';
import { useActiveProject } from '../../../../hooks/useActiveProject';
import { useUserServices } from '../../../../hooks/useServices';

/** Returns a function that opens the form builder on a new form with `content`. */
export function useStartForm(): (content: FormContent) => void {
  const navigation = useNavigation();
  const projectId = useActiveProject().id;
  const { editor } = useUserServices().formService;
  return (content) => {
    editor.openNewForm(projectId, content);
    navigation.navigate('FormBuilder');
  };
}
