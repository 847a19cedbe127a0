import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Location } from '../../../../api/types';
import { AppText, Icon, type IconName, Notice } from '../../../../components/ui';
import { formatAccuracy } from '../../../../core/formatting/locations';
import { formatDistance } from '../../../../core/formatting/quantities';
import { getDistanceM } from '../../../../core/geometry/coordinates';
import { hasAcceptedAccuracy } from '../../../../core/surveys/surveyValidation';
import { useAppServices } from '../../../../hooks/useServices';
import { useErrorToast } from '../../../../hooks/useToast';
import { OPEN_SETTINGS_ACTION } from '../../../../platform/systemSettings';
import { type ColorName, createStyles, radius, spacing } from '../../../../theme';

function describeFix(fix: Location, savedLocation: Location | null): string {
  const accuracy = fix.accuracyM === null ? 'of unknown accuracy' : formatAccuracy(fix.accuracyM);
  const signal = `${hasAcceptedAccuracy(fix) ? 'GPS now' : 'Weak GPS'} ${accuracy}`;
  const distanceM = savedLocation ? getDistanceM(fix, savedLocation) : 0;
  return distanceM > (fix.accuracyM ?? 0)
    ? `${signal} · you are ${formatDistance(distanceM)} away`
    : signal;
}

interface GpsReadingProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** Not a `Notice`, whose live region would make a screen reader announce every fix. */
function GpsReading({ icon, color, text }: GpsReadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.reading}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="detailStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

interface GpsStatusProps {
  savedLocation: Location | null;
}

/** The receiver's live state. It keeps the receiver on, and is all that re-renders on a fix. */
export function GpsStatus({ savedLocation }: GpsStatusProps): ReactElement {
  const showError = useErrorToast();
  const { locationService } = useAppServices();
  const { status, permission, fix } = useStore(locationService.store);

  useEffect(() => locationService.watchLocation(), [locationService]);

  if (status === 'permission_denied') {
    const requestAction = {
      label: 'Allow location',
      onPress: () => void locationService.requestPermission().catch(showError),
    };
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        title="Banksia can’t use your location"
        message="Allow it, or set the position by hand."
        action={permission === 'blocked' ? OPEN_SETTINGS_ACTION : requestAction}
      />
    );
  }
  if (status === 'services_off') {
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        title="Location is turned off"
        message="Turn it on in your phone’s settings, or set the position by hand."
      />
    );
  }
  if (permission === 'approximate') {
    return (
      <Notice
        tone="warning"
        icon="crosshairs-question"
        title="Precise location is off"
        message="Your position can be out by a few kilometres until you turn it on."
        action={OPEN_SETTINGS_ACTION}
      />
    );
  }
  if (!fix) {
    return <GpsReading icon="crosshairs" color="secondaryText" text="Looking for GPS…" />;
  }
  return (
    <GpsReading
      icon={hasAcceptedAccuracy(fix) ? 'crosshairs-gps' : 'crosshairs-question'}
      color={hasAcceptedAccuracy(fix) ? 'success' : 'warning'}
      text={describeFix(fix, savedLocation)}
    />
  );
}

const useStyles = createStyles((palette) => ({
  reading: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: palette.mutedSurface,
  },
  text: { flex: 1 },
}));
