import { FieldEditorScreen } from '../../screens/admin/forms/FieldEditorScreen';
import { FormBuilderScreen } from '../../screens/admin/forms/FormBuilderScreen';
import { ProjectEditorScreen } from '../../screens/admin/projects/ProjectEditorScreen';
import { ProjectsAndFormsScreen } from '../../screens/admin/projects/ProjectsAndFormsScreen';

export const formBuilderScreens = {
  ProjectsAndForms: ProjectsAndFormsScreen,
  ProjectEditor: ProjectEditorScreen,
  FormBuilder: FormBuilderScreen,
  FieldEditor: FieldEditorScreen,
};
