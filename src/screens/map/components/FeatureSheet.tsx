import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerTile } from '../../../components/map/LayerTile';
import { Button, DetailRow, DividedList, ErrorNotice, ListRow } from '../../../components/ui';
import { formatInteger } from '../../../core/formatting/quantities';
import { describeFeature } from '../../../core/layers/featureText';
import { countSitesAtPart } from '../../../core/layers/hitTest';
import type { SurveySite } from '../../../core/map/surveyPins';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useUserServices } from '../../../hooks/useServices';
import { FormPickerSheet } from '../../surveys/components/FormPickerSheet';
import type { SelectedFeature } from '../hooks/useFeatureSelection';
import { MapSheet } from './MapSheet';
import { ProximityText } from './ProximityText';

interface FeatureSheetProps {
  feature: SelectedFeature;
  sites: SurveySite[];
  maxHeight: number;
  onClose: () => void;
}

export function FeatureSheet({
  feature,
  sites,
  ...sheetProps
}: FeatureSheetProps): ReactElement | null {
  const { layer, copy, featureIndex, partIndex, sitePosition } = feature;
  const { isMember } = useActiveProject();
  const { files } = useUserServices().layerService;
  const [isFormPickerOpen, setIsFormPickerOpen] = useState(false);
  const propertiesQuery = useLocalQuery({
    queryKey: ['featureProperties', copy.localPath, featureIndex],
    topics: [],
    queryFn: () => files.readProperties(copy.localPath, copy.index, featureIndex),
  });
  const surveyCount = useMemo(
    () => countSitesAtPart(copy.index, partIndex, sitePosition, sites),
    [copy, partIndex, sitePosition, sites],
  );

  if (propertiesQuery.isPending) {
    return null;
  }
  const { label, rows } = describeFeature(propertiesQuery.data ?? {}, layer.labelProperty);
  const header = (
    <View style={styles.title}>
      <ListRow
        title={label || layer.name}
        leading={<LayerTile layer={layer} />}
        detail={
          <>
            {label && `${layer.name} · `}
            <ProximityText index={copy.index} featureIndex={featureIndex} />
          </>
        }
      />
    </View>
  );
  const footer = isMember && (
    <Button icon="plus" label="Start survey here" onPress={() => setIsFormPickerOpen(true)} />
  );

  return (
    <>
      <MapSheet {...sheetProps} header={header} footer={footer}>
        <ErrorNotice error={propertiesQuery.error} />
        <DividedList>
          {rows.map((row) => (
            <DetailRow key={row.name} label={row.label} value={row.value} />
          ))}
          <DetailRow
            label="Surveys here"
            value={surveyCount > 0 ? formatInteger(surveyCount) : 'None yet'}
          />
        </DividedList>
      </MapSheet>
      {isFormPickerOpen && (
        <FormPickerSheet
          site={{ siteLabel: label, location: { ...sitePosition, accuracyM: null } }}
          onClose={() => setIsFormPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
