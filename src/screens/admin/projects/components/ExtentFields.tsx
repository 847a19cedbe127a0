import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ProjectCreate } from '../../../../api/types';
import { NumberField } from '../../../../components/NumberField';
import { AppText, DividedList, Icon, LabelledField, ListRow } from '../../../../components/ui';
import type { BoundingBox } from '../../../../core/geometry/coordinates';
import { describeExtentSize } from '../../../../core/projects/extent';
import type { ProjectInput } from '../../../../core/projects/projectSchema';
import { spacing } from '../../../../theme';
import { ExtentCard } from './ExtentCard';

const EDGE_INPUTS = [
  { name: 'extent.north', label: 'North', placeholder: 'Latitude' },
  { name: 'extent.south', label: 'South', placeholder: 'Latitude' },
  { name: 'extent.west', label: 'West', placeholder: 'Longitude' },
  { name: 'extent.east', label: 'East', placeholder: 'Longitude' },
] as const;

export type ExtentSource = 'map' | 'layer';

interface ExtentFieldsProps {
  control: Control<ProjectInput, unknown, ProjectCreate>;
  /** Undefined while the typed edges are not a valid extent. */
  extent: BoundingBox | undefined;
  onOpenSource: (source: ExtentSource) => void;
}

export function ExtentFields({ control, extent, onOpenSource }: ExtentFieldsProps): ReactElement {
  return (
    <LabelledField label="Project area" hint="The map opens here when there’s no GPS." isRequired>
      <ExtentCard extent={extent}>
        <DividedList>
          <ListRow
            title="Frame it on the map"
            detail={extent && describeExtentSize(extent)}
            leading={<Icon name="crop-free" color="primary" />}
            onPress={() => onOpenSource('map')}
          />
          <ListRow
            title="Use a layer’s area"
            leading={<Icon name="layers-outline" color="primary" />}
            onPress={() => onOpenSource('layer')}
          />
        </DividedList>
      </ExtentCard>
      <AppText variant="detail" color="secondaryText" style={styles.caption}>
        Or type its edges in decimal degrees.
      </AppText>
      <View style={styles.grid}>
        {EDGE_INPUTS.map(({ name, ...inputProps }) => (
          <View key={name} style={styles.cell}>
            <Controller
              control={control}
              name={name}
              // An edge's error can be corrected in the opposite edge.
              rules={{ deps: 'extent' }}
              render={({ field, fieldState, formState }) => (
                <NumberField
                  {...inputProps}
                  ref={field.ref}
                  value={field.value}
                  errorMessage={formState.isSubmitted ? fieldState.error?.message : null}
                  onChangeText={field.onChange}
                />
              )}
            />
          </View>
        ))}
      </View>
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Nine characters and the sign button need this width, so a small phone gets one column.
  cell: { flexGrow: 1, flexBasis: '45%', minWidth: 156 },
});
