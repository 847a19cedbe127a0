import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Location } from '../../../../api/types';
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  LabelledField,
  type LabelledFieldProps,
} from '../../../../components/ui';
import { formatDistance } from '../../../../core/formatting/quantities';
import { type Coordinates, getDistanceM } from '../../../../core/geometry/coordinates';
import { useAppServices } from '../../../../hooks/useServices';
import { useErrorToast } from '../../../../hooks/useToast';
import { playCaptureHaptic } from '../../../../platform/haptics';
import { createStyles, getEmphasisBorder, radius, spacing } from '../../../../theme';
import { CoordinatesSheet } from './CoordinatesSheet';
import { GpsStatus } from './GpsStatus';
import { PinPlacementModal } from './PinPlacementModal';
import { SavedLocationRow } from './SavedLocationRow';

/** A fix further than this from the saved location suggests that the surveyor has left the site. */
const MAX_UNCONFIRMED_MOVE_M = 100;

interface LocationFieldProps extends LabelledFieldProps {
  location: Location | null;
  onChange: (location: Location) => void;
  onClear?: () => void;
  /** Shown above the coordinates. */
  map?: ReactNode;
}

/** A position from a fresh GPS fix, a pin on the map or typed coordinates. */
export function LocationField({
  location,
  onChange,
  onClear,
  map,
  ...fieldProps
}: LocationFieldProps): ReactElement {
  const styles = useStyles();
  const showError = useErrorToast();
  const { locationService } = useAppServices();
  const [manualEntry, setManualEntry] = useState<'pin' | 'coordinates' | null>(null);
  const [distantFix, setDistantFix] = useState<Location | null>(null);
  const capture = useMutation({ mutationFn: () => locationService.getFreshFix() });
  const captureLabel = location ? 'Update from GPS' : 'Use my location';

  function saveLocation(nextLocation: Location): void {
    setManualEntry(null);
    setDistantFix(null);
    playCaptureHaptic();
    onChange(nextLocation);
  }

  function handleFix(fix: Location): void {
    if (
      location &&
      getDistanceM(location, fix) > MAX_UNCONFIRMED_MOVE_M + (location.accuracyM ?? 0)
    ) {
      setDistantFix(fix);
    } else {
      saveLocation(fix);
    }
  }

  function openManualEntry(entry: 'pin' | 'coordinates'): void {
    // Discards a pending capture, whose fix would replace the position set by hand.
    capture.reset();
    Keyboard.dismiss();
    setManualEntry(entry);
  }

  const manualEntryProps = {
    onConfirm: ({ lat, lon }: Coordinates) => saveLocation({ lat, lon, accuracyM: null }),
    onClose: () => setManualEntry(null),
  };

  return (
    <LabelledField {...fieldProps}>
      <Card style={[styles.card, Boolean(fieldProps.errorMessage) && styles.invalid]}>
        {Boolean(map) && <View style={styles.map}>{map}</View>}
        {location && (
          <SavedLocationRow
            location={location}
            action={
              onClear && (
                <IconButton
                  icon="close"
                  color="secondaryText"
                  accessibilityLabel={`Clear ${fieldProps.label}`}
                  onPress={onClear}
                  style={styles.clearButton}
                />
              )
            }
          />
        )}
        <GpsStatus savedLocation={location} />
        <Button
          variant="outlined"
          icon="crosshairs-gps"
          label={capture.isPending ? 'Waiting for GPS…' : captureLabel}
          accessibilityLabel={`${captureLabel}: ${fieldProps.label}`}
          isLoading={capture.isPending}
          onPress={() => capture.mutate(undefined, { onSuccess: handleFix, onError: showError })}
        />
        <View style={styles.manualActions}>
          <Button
            variant="text"
            icon="map-marker-outline"
            label="Place on map"
            accessibilityLabel={`Place on map: ${fieldProps.label}`}
            onPress={() => openManualEntry('pin')}
          />
          <Button
            variant="text"
            icon="keyboard-outline"
            label="Type coordinates"
            accessibilityLabel={`Type coordinates: ${fieldProps.label}`}
            onPress={() => openManualEntry('coordinates')}
          />
        </View>
      </Card>
      {manualEntry === 'pin' && (
        <PinPlacementModal savedLocation={location} {...manualEntryProps} />
      )}
      {manualEntry === 'coordinates' && <CoordinatesSheet {...manualEntryProps} />}
      {location && distantFix && (
        <ConfirmDialog
          title="Move the saved location?"
          message={`You are ${formatDistance(getDistanceM(location, distantFix))} from where it was recorded.`}
          confirmLabel="Move it here"
          cancelLabel="Keep it"
          onConfirm={() => saveLocation(distantFix)}
          onCancel={() => setDistantFix(null)}
        />
      )}
    </LabelledField>
  );
}

const useStyles = createStyles((palette) => ({
  card: { padding: spacing.md, borderWidth: 1, borderColor: palette.surface },
  invalid: getEmphasisBorder(palette.tones.error.text),
  map: { overflow: 'hidden', borderRadius: radius.input },
  clearButton: { marginRight: -spacing.sm },
  manualActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
}));
