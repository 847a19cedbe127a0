import { WizardScreen } from '../../screens/wizard/WizardScreen';

export const wizardScreens = { Wizard: WizardScreen };
