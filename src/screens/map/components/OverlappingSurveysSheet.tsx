import type { ReactElement } from 'react';

import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { DividedList, ListRow, Sheet, StatusChip } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { SurveySite } from '../../../core/map/surveyPins';

interface OverlappingSurveysSheetProps {
  sites: SurveySite[];
  onSelect: (surveyId: string) => void;
  onClose: () => void;
}

export function OverlappingSurveysSheet({
  sites,
  onSelect,
  onClose,
}: OverlappingSurveysSheetProps): ReactElement {
  return (
    <Sheet
      title={`${formatCount(sites.length, 'survey')} here`}
      subtitle="Choose one to open"
      onClose={onClose}
    >
      <DividedList>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            title={formatSiteLabel(site.siteLabel)}
            detail={site.authorName}
            trailing={<StatusChip {...SURVEY_STATUS_APPEARANCE[site.status]} />}
            onPress={() => onSelect(site.id)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
