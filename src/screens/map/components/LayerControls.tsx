import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayerTile } from '../../../components/map/LayerTile';
import type { IncompleteLayer } from '../../../components/map/useLayerOverlays';
import { AppText, Button, Toggle } from '../../../components/ui';
import { type LayerDisplay, type LocalLayer, needsDownload } from '../../../core/layers/localLayer';
import { useOpenCopies } from '../../../hooks/useLayers';
import { applyOpacity, sizes, spacing, usePalette } from '../../../theme';
import { ProximityText } from './ProximityText';

/** Each step recolours every shape of the layer, so a full drag has only 20. */
const OPACITY_STEP_PERCENT = 5;
/** Aligns the slider with the layer's name. */
const SLIDER_INDENT = 56;

interface OpacitySliderProps {
  layer: LocalLayer;
  onChange: (change: Partial<LayerDisplay>) => void;
}

function OpacitySlider({ layer, onChange }: OpacitySliderProps): ReactElement {
  const palette = usePalette();
  const percentage = Math.round(layer.opacity * 100);
  // The native slider holds its own value. Setting it during a drag makes the thumb jump back.
  const [initialPercentage] = useState(percentage);
  return (
    <View style={[styles.row, styles.sliderRow]}>
      <Slider
        accessibilityLabel={`${layer.name} opacity`}
        value={initialPercentage}
        maximumValue={100}
        step={OPACITY_STEP_PERCENT}
        tapToSeek
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={applyOpacity(palette.outline, 0.5)}
        thumbTintColor={palette.primary}
        onValueChange={(value) => onChange({ opacity: value / 100 })}
        style={styles.slider}
      />
      <AppText variant="detail" color="secondaryText" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

interface LayerControlsProps extends OpacitySliderProps {
  incompleteReason: IncompleteLayer['reason'] | undefined;
  onPan: () => void;
}

/** The distance, visibility and opacity of one downloaded layer. */
export function LayerControls({
  layer,
  incompleteReason,
  onChange,
  onPan,
}: LayerControlsProps): ReactElement {
  const [openCopy] = useOpenCopies([layer]).openCopies;
  const warnings = [
    incompleteReason === 'over_budget' && 'Partly drawn',
    incompleteReason === 'failed' && 'Didn’t open',
    needsDownload(layer) && 'Update available',
  ].filter(Boolean);
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <LayerTile layer={layer} />
        <View style={styles.titles}>
          <AppText variant="label" numberOfLines={3}>
            {layer.name}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            <ProximityText index={openCopy?.index} />
          </AppText>
          {warnings.length > 0 && (
            <AppText variant="detail" color="warning">
              {warnings.join(' · ')}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          <Button
            variant="text"
            label="Pan to"
            accessibilityLabel={`Pan to ${layer.name}`}
            onPress={onPan}
          />
          <Toggle
            accessibilityLabel={`Show ${layer.name}`}
            value={layer.isVisible}
            onChange={(isVisible) => onChange({ isVisible })}
          />
        </View>
      </View>
      {layer.isVisible && <OpacitySlider layer={layer} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  // On a narrow screen or with large text, the button wraps under the switch.
  actions: {
    maxWidth: '37%',
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  sliderRow: { marginLeft: SLIDER_INDENT, marginBottom: -spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
  percentage: { minWidth: sizes.touchTarget, textAlign: 'right' },
});
