import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProjectOverview } from '../../../api/types';
import { IconTile, ListCard, ListRow } from '../../../components/ui';
import { formatBytes, formatCount, formatInteger } from '../../../core/formatting/quantities';

type RowDetails = Record<'review' | 'forms' | 'invites' | 'layers' | 'team', string>;

function describeCounts(overview: ProjectOverview): RowDetails {
  const { rejectedCount, publishedFormCount, activeInviteCount, layerCount, layerBytes } = overview;
  return {
    review:
      rejectedCount > 0
        ? `${formatInteger(rejectedCount)} rejected, waiting for changes`
        : 'Check answers and photos',
    forms:
      publishedFormCount > 0
        ? formatCount(publishedFormCount, 'published form')
        : 'No published forms',
    invites: activeInviteCount > 0 ? `${formatInteger(activeInviteCount)} active` : 'None active',
    layers:
      layerCount > 0
        ? `${formatCount(layerCount, 'layer')} · ${formatBytes(layerBytes)}`
        : 'None yet',
    team: `${formatCount(overview.surveyorCount, 'surveyor')}, ${formatCount(overview.adminCount, 'admin')}`,
  };
}

interface AdminMenuProps {
  overview: ProjectOverview;
}

export function AdminMenu({ overview }: AdminMenuProps): ReactElement {
  const navigation = useNavigation();
  const details = describeCounts(overview);
  return (
    <>
      <ListCard>
        <ListRow
          title="Review surveys"
          detail={details.review}
          leading={<IconTile icon="clipboard-search-outline" />}
          onPress={() => navigation.navigate('ReviewList')}
        />
        <ListRow
          title="Summary"
          detail="Totals for the handover"
          leading={<IconTile icon="chart-box-outline" />}
          onPress={() => navigation.navigate('FormSummary', {})}
        />
        <ListRow
          title="Export"
          detail="Spreadsheet, map data, photos"
          leading={<IconTile icon="export-variant" />}
          onPress={() => navigation.navigate('Export', {})}
        />
      </ListCard>
      <ListCard>
        <ListRow
          title="Projects & forms"
          detail={details.forms}
          leading={<IconTile icon="form-select" />}
          onPress={() => navigation.navigate('ProjectsAndForms')}
        />
        <ListRow
          title="Invites"
          detail={details.invites}
          leading={<IconTile icon="qrcode" />}
          onPress={() => navigation.navigate('InviteList')}
        />
        <ListRow
          title="Layers"
          detail={details.layers}
          leading={<IconTile icon="layers-outline" />}
          onPress={() => navigation.navigate('AdminLayers')}
        />
        <ListRow
          title="Team"
          detail={details.team}
          leading={<IconTile icon="account-group-outline" />}
          onPress={() => navigation.navigate('Team')}
        />
      </ListCard>
    </>
  );
}
