import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';

import { AppText, Icon, type IconName, Touchable } from '../components/ui';
import { useQueuedSurveys } from '../hooks/useQueuedSurveys';
import { contentColumn, createStyles, fontFamilies, radius, spacing } from '../theme';

// Five labels fit a 320-point screen up to this scale.
const LABEL_FONT_SCALE_LIMIT = 1.2;

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Surveys: { active: 'clipboard-list', inactive: 'clipboard-list-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Sync: { active: 'cloud-sync', inactive: 'cloud-sync-outline' },
  Admin: { active: 'shield-account', inactive: 'shield-account-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

interface TabItemProps {
  name: string;
  isActive: boolean;
  waitingCount: number;
  onPress: () => void;
}

function TabItem({ name, isActive, waitingCount, onPress }: TabItemProps): ReactElement {
  const styles = useStyles();
  const icon = TAB_ICONS[name]?.[isActive ? 'active' : 'inactive'];
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={waitingCount > 0 ? `${name}, ${waitingCount} waiting` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        {icon && <Icon name={icon} color={color} />}
        {waitingCount > 0 && (
          <Badge size={18} allowFontScaling={false} style={styles.badge}>
            {waitingCount}
          </Badge>
        )}
      </View>
      <AppText
        variant={isActive ? 'captionStrong' : 'detailStrong'}
        color={color}
        maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const waitingCount = useQueuedSurveys().length;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name}
            isActive={index === state.index}
            waitingCount={route.name === 'Sync' ? waitingCount : 0}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  activePill: { backgroundColor: palette.tones.info.fill },
  badge: { position: 'absolute', top: -2, right: 4, fontFamily: fontFamilies.bold, fontSize: 11 },
  label: { fontSize: 12, lineHeight: 16 },
}));
