import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton } from '../../../components/map/MapButton';
import { useBaseMap } from '../../../hooks/useBaseMap';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { applyOpacity, spacing, usePalette } from '../../../theme';
import { BaseMapButton } from './BaseMapButton';
import { AccuracyChip, LocationBanner } from './LocationStatus';
import { MapChip } from './MapChip';

interface MapControlsProps {
  onOpenLayers: () => void;
  onRecenter: () => void;
  /** Notices, shown under the location's. */
  children: ReactNode;
}

/** The chips, notices and buttons at the top of the map. */
export function MapControls({
  onOpenLayers,
  onRecenter,
  children,
}: MapControlsProps): ReactElement {
  const scrimColor = applyOpacity(usePalette().surface, useBaseMap() === 'standard' ? 0 : 0.6);
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <>
      {/* Keeps the status bar readable over a base map that ignores the colour scheme. */}
      <View style={{ height: insets.top, backgroundColor: scrimColor }} />
      <View style={styles.controls}>
        <View style={[styles.column, styles.statuses]}>
          <View style={styles.chips}>
            <AccuracyChip />
            {!isOnline && <MapChip icon="wifi-off" iconColor="secondaryText" label="Offline" />}
          </View>
          <LocationBanner />
          {children}
        </View>
        <View style={styles.column}>
          <MapButton
            icon="layers"
            color="primary"
            accessibilityLabel="Map layers"
            onPress={onOpenLayers}
          />
          <MapButton icon="near-me" accessibilityLabel="Recentre" onPress={onRecenter} />
          <BaseMapButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.md, pointerEvents: 'box-none' },
  statuses: { flex: 1, gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'none' },
});
