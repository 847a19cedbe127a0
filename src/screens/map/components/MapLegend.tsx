import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPinColor } from '../../../components/map/pinColor';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { AppText, Icon } from '../../../components/ui';
import { type Camera, getMetresPerPoint } from '../../../core/map/camera';
import { getScaleBar } from '../../../core/map/scaleBar';
import { SURVEY_STATUSES } from '../../../core/surveys/survey';
import {
  COMPACT_FONT_SCALE_LIMIT,
  contentColumn,
  createStyles,
  getCardStyle,
  radius,
  spacing,
} from '../../../theme';

interface MapLegendProps {
  camera: Camera;
}

/** The pin legend and the scale bar. The bottom left corner stays clear for Google's logo. */
export function MapLegend({ camera }: MapLegendProps): ReactElement {
  const styles = useStyles();
  const scaleBar = getScaleBar(getMetresPerPoint(camera));
  return (
    <View style={styles.container}>
      <View style={styles.panel}>
        {SURVEY_STATUSES.map((status) => (
          <View key={status} style={styles.entry}>
            <Icon name="map-marker" size={15} hexColor={getPinColor(status)} />
            <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {SURVEY_STATUS_APPEARANCE[status].label}
            </AppText>
          </View>
        ))}
      </View>
      <View accessible role="img" aria-label={`Scale bar, ${scaleBar.label}`} style={styles.panel}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {scaleBar.label}
        </AppText>
        <View style={[styles.bar, { width: scaleBar.width }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: {
    ...contentColumn,
    position: 'absolute',
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  panel: {
    ...getCardStyle(palette),
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  entry: { flexDirection: 'row', alignItems: 'center' },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: palette.text },
}));
