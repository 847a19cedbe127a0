import { useEffect } from 'react';

import { hasAcceptedAccuracy } from '../../../core/surveys/surveyValidation';
import { useAppServices } from '../../../hooks/useServices';
import { playCaptureHaptic } from '../../../platform/haptics';
import type { DraftEditor } from '../../../services/surveys/draftEditor';

/** Gives a draft without a location the first accurate fix. It never replaces a location. */
export function useAutomaticLocation(editor: DraftEditor, isEnabled: boolean): void {
  const { locationService } = useAppServices();
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    return locationService.store.subscribe(({ fix }) => {
      if (fix && hasAcceptedAccuracy(fix) && editor.getContent().location === null) {
        playCaptureHaptic();
        editor.setLocation(fix);
      }
    });
  }, [editor, isEnabled, locationService]);
}
