import { FormPreviewScreen } from '../../screens/wizard/FormPreviewScreen';
import { WizardScreen } from '../../screens/wizard/WizardScreen';

export const wizardScreens = { Wizard: WizardScreen, FormPreview: FormPreviewScreen };
