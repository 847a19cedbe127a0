import type { ProjectParamList } from './ProjectStack';
import type { SignedOutParamList } from './SignedOutStack';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedOutParamList, ProjectParamList {}
  }
}
