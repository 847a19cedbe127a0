import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ExtentMap } from '../../../../components/map/ExtentMap';
import { Icon } from '../../../../components/ui';
import type { BoundingBox } from '../../../../core/geometry/coordinates';
import { createStyles, getCardStyle, radius, spacing } from '../../../../theme';

const MAP_HEIGHT = 140;

interface ExtentCardProps {
  extent: BoundingBox | undefined;
  children: ReactNode;
}

/** A card under a map of `extent`, or under an empty frame while there is none. */
export function ExtentCard({ extent, children }: ExtentCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={[styles.map, !extent && styles.emptyMap]}>
        {extent ? (
          <ExtentMap extent={extent} height={MAP_HEIGHT} />
        ) : (
          <Icon name="selection-marker" size={56} color="info" />
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: getCardStyle(palette),
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  emptyMap: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.info.fill,
  },
  body: { paddingHorizontal: spacing.lg },
}));
