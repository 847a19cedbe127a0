import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment, Location } from '../../api/types';
import { isFarFromSite } from '../../core/photos/photoWarnings';
import { applyOpacity, darkPalette, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../ui';

interface PhotoBadge {
  /** Part of the tile's accessible name. */
  label: string;
  icon: IconName;
  /** Set for a badge that reports a problem. */
  tone?: 'warning' | 'error';
}

const BADGES = {
  missing: { label: 'missing', icon: 'alert-circle', tone: 'error' },
  distant: { label: 'far from the site', icon: 'map-marker-alert', tone: 'warning' },
  located: { label: 'has a location', icon: 'map-marker-check' },
  unlocated: { label: 'no location', icon: 'map-marker-off' },
  captioned: { label: 'has a caption', icon: 'text' },
  cover: { label: 'cover photo', icon: 'star' },
} satisfies Record<string, PhotoBadge>;

interface PhotoStatus {
  siteLocation: Location | null;
  isMissing: boolean;
  isCover: boolean;
}

function getLocationBadge(photo: Attachment, siteLocation: Location | null): PhotoBadge {
  if (photo.lat === null) {
    return BADGES.unlocated;
  }
  return isFarFromSite(photo, siteLocation) ? BADGES.distant : BADGES.located;
}

export function listPhotoBadges(photo: Attachment, status: PhotoStatus): PhotoBadge[] {
  if (status.isMissing) {
    return [BADGES.missing];
  }
  return [
    getLocationBadge(photo, status.siteLocation),
    ...(photo.caption ? [BADGES.captioned] : []),
    ...(status.isCover ? [BADGES.cover] : []),
  ];
}

interface PhotoBadgesProps {
  badges: PhotoBadge[];
}

/** Icons over the corner of a thumbnail. They lie on a photo, so they ignore the colour scheme. */
export function PhotoBadges({ badges }: PhotoBadgesProps): ReactElement {
  return (
    <View style={styles.row}>
      {badges.map(({ icon, tone }) => (
        <View
          key={icon}
          style={[styles.badge, tone && { backgroundColor: darkPalette.tones[tone].text }]}
        >
          <Icon
            name={icon}
            size={15}
            hexColor={tone ? darkPalette.background : darkPalette.onBanner}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.xs,
  },
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(darkPalette.background, 0.8),
  },
});
