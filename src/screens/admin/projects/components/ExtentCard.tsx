import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ExtentMap } from '../../../../components/map/ExtentMap';
import { MapCard } from '../../../../components/map/MapCard';
import { Icon } from '../../../../components/ui';
import type { BoundingBox } from '../../../../core/geometry/coordinates';
import { createStyles, spacing } from '../../../../theme';

const MAP_HEIGHT = 140;

interface ExtentCardProps {
  extent: BoundingBox | undefined;
  /** List rows, which have their own vertical padding. */
  children: ReactNode;
}

/** A card under a map of `extent`, or under an empty frame while there is none. */
export function ExtentCard({ extent, children }: ExtentCardProps): ReactElement {
  const styles = useStyles();
  const map = extent ? (
    <ExtentMap extent={extent} height={MAP_HEIGHT} />
  ) : (
    <View style={styles.emptyMap}>
      <Icon name="selection-marker" size={56} color="info" />
    </View>
  );
  return (
    <MapCard map={map}>
      <View style={styles.rows}>{children}</View>
    </MapCard>
  );
}

const useStyles = createStyles((palette) => ({
  emptyMap: {
    height: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.info.fill,
  },
  rows: { marginTop: -spacing.md, marginBottom: -spacing.lg },
}));
