import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { ActionBar, Screen, StackHeader } from '../../../../components/layout';
import { PinPlacementMap } from '../../../../components/map/PinPlacementMap';
import { Button } from '../../../../components/ui';
import { formatCoordinates } from '../../../../core/formatting/locations';
import type { Coordinates } from '../../../../core/geometry/coordinates';
import { useAppServices } from '../../../../hooks/useServices';

interface PinPlacementModalProps {
  savedLocation: Coordinates | null;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
}

/** Fills the screen, because dragging a map inside a sheet would also drag the sheet. */
export function PinPlacementModal({
  savedLocation,
  onConfirm,
  onClose,
}: PinPlacementModalProps): ReactElement {
  const { locationService } = useAppServices();
  const [initialLocation] = useState(() => savedLocation ?? locationService.store.getState().fix);
  const [pin, setPin] = useState<Coordinates | null>(initialLocation);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader
          title="Move the map under the pin"
          subtitle={pin ? formatCoordinates(pin) : 'Drag and zoom to the site'}
          onExit={onClose}
        />
        <View style={styles.map}>
          <PinPlacementMap initialLocation={initialLocation} onChange={setPin} />
        </View>
        <ActionBar
          primary={
            <Button
              icon="map-marker-check"
              label="Use this spot"
              isDisabled={pin === savedLocation}
              onPress={() => pin && onConfirm(pin)}
            />
          }
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
