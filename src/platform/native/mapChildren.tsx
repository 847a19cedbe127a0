import { memo, type ReactElement, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, Text, View } from 'react-native';
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import type { Shape } from '../../core/map/shapes';
import { radius, textVariants } from '../../theme';
import type { MapPin, ShapeStyle } from '../map';

// Android takes a circle's stroke width in pixels, and every other shape's in points.
const CIRCLE_STROKE_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

// A change to one layer or to the pins does not re-render the shapes of the others.
const MemoizedCircle = memo(Circle);
const MemoizedPolygon = memo(Polygon);
const MemoizedPolyline = memo(Polyline);

/** Shapes are not tappable, so that every tap reaches the map with its position. */
export function renderShape(shape: Shape, style: ShapeStyle): ReactElement | undefined {
  const { id, kind, vertices, holes } = shape;
  switch (kind) {
    case 'point':
      return (
        vertices[0] && (
          <MemoizedCircle
            key={id}
            center={vertices[0]}
            radius={style.pointRadiusM}
            fillColor={style.strokeColor}
            strokeColor={style.pointOutlineColor}
            strokeWidth={style.outlineWidth * CIRCLE_STROKE_SCALE}
            zIndex={style.zIndex}
          />
        )
      );
    case 'line':
      return (
        <MemoizedPolyline
          key={id}
          coordinates={vertices}
          strokeColor={style.strokeColor}
          strokeWidth={style.lineWidth}
          zIndex={style.zIndex}
          tappable={false}
        />
      );
    case 'polygon':
      return (
        <MemoizedPolygon
          key={id}
          coordinates={vertices}
          holes={holes}
          fillColor={style.fillColor}
          strokeColor={style.strokeColor}
          strokeWidth={style.outlineWidth}
          zIndex={style.zIndex}
          tappable={false}
        />
      );
  }
}

/** A stock pin, or a disc with a count. */
export const PinMarker = memo(function PinMarker(pin: MapPin): ReactElement {
  const [isLaidOut, setIsLaidOut] = useState(false);
  const markerProps = {
    identifier: pin.id,
    coordinate: { latitude: pin.lat, longitude: pin.lon },
    accessibilityLabel: pin.accessibilityLabel,
  };

  if (pin.badgeText === undefined) {
    return <Marker {...markerProps} pinColor={pin.color} />;
  }
  return (
    // A tracked custom view is redrawn to a bitmap continuously.
    <Marker {...markerProps} anchor={{ x: 0.5, y: 0.5 }} tracksViewChanges={!isLaidOut}>
      <View
        // View flattening would make the text a second child of the native marker.
        collapsable={false}
        style={[styles.badge, { backgroundColor: pin.color }]}
        onLayout={() => setIsLaidOut(true)}
      >
        <Text allowFontScaling={false} style={styles.badgeText}>
          {pin.badgeText}
        </Text>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'white',
    borderRadius: radius.pill,
  },
  badgeText: { ...textVariants.captionStrong, color: 'white' },
});
