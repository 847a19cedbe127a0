import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, StackHeader } from '../../../../components/layout';
import { ExtentFrameMap } from '../../../../components/map/ExtentFrameMap';
import { Button } from '../../../../components/ui';
import type { BoundingBox } from '../../../../core/geometry/coordinates';
import { describeExtentSize } from '../../../../core/projects/extent';
import { useBackHandler } from '../../../../hooks/useBackHandler';

interface ExtentFramingProps {
  initialExtent: BoundingBox;
  onSelect: (extent: BoundingBox) => void;
  onClose: () => void;
}

/** Fills the project editor's screen while the admin frames the extent on a map. */
export function ExtentFraming({
  initialExtent,
  onSelect,
  onClose,
}: ExtentFramingProps): ReactElement {
  const [extent, setExtent] = useState(initialExtent);
  useBackHandler(onClose);
  return (
    <>
      <StackHeader
        exitKind="close"
        title="Fit the area in the frame"
        subtitle={describeExtentSize(extent)}
        onExit={onClose}
      />
      <View style={styles.map}>
        <ExtentFrameMap initialExtent={initialExtent} onChange={setExtent} />
      </View>
      <ActionBar
        primary={<Button icon="check" label="Use this area" onPress={() => onSelect(extent)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
