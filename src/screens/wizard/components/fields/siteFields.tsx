import type { ReactElement } from 'react';

import { SiteMap } from '../../../../components/map/SiteMap';
import { TextField } from '../../../../components/ui';
import { getSiteLabelError, getSiteLocationError } from '../../../../core/surveys/surveyValidation';
import type { DraftEditor } from '../../../../services/surveys/draftEditor';
import { useDraftValue } from '../../hooks/useDraftValue';
import { LocationField } from '../location/LocationField';

const MAP_HEIGHT = 140;

interface SiteFieldProps {
  editor: DraftEditor;
  isShowingErrors: boolean;
}

export function SiteLabelField({ editor, isShowingErrors }: SiteFieldProps): ReactElement {
  const siteLabel = useDraftValue(editor, (content) => content.siteLabel);
  return (
    <TextField
      label="Site label"
      isRequired
      placeholder="Address or property name"
      value={siteLabel}
      onChangeText={(text) => editor.setSiteLabel(text)}
      errorMessage={isShowingErrors || siteLabel.trim() ? getSiteLabelError(siteLabel) : null}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

export function SiteLocationField({ editor, isShowingErrors }: SiteFieldProps): ReactElement {
  const location = useDraftValue(editor, (content) => content.location);
  const errorMessage = useDraftValue(editor, getSiteLocationError);
  return (
    <LocationField
      label="Location"
      isRequired
      location={location}
      onChange={(nextLocation) => editor.setLocation(nextLocation)}
      // Next reports an unconfirmed accuracy in a dialog.
      errorMessage={isShowingErrors && !location ? errorMessage : null}
      map={location && <SiteMap location={location} status="draft" height={MAP_HEIGHT} />}
    />
  );
}
