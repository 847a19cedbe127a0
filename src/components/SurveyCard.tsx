import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Attachment } from '../api/types';
import type { LocalSurveyStatus } from '../core/surveys/survey';
import { type ColorName, createStyles, getCardStyle, radius, spacing } from '../theme';
import { AttachmentThumbnail } from './attachments/AttachmentThumbnail';
import { SURVEY_STATUS_APPEARANCE } from './surveyStatus';
import { AppText, Icon, type IconName, StatusChip, Touchable } from './ui';

const COVER_SIZE = 68;

export interface SurveyBadge {
  icon: IconName;
  label: string;
  color?: ColorName;
}

interface SurveyCardProps {
  siteLabel: string;
  formName: string;
  timeText: string;
  status: LocalSurveyStatus;
  badge: SurveyBadge;
  coverPhoto: Attachment | null;
  rejectionReason?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One survey in a list. The whole card is the touch target. */
export function SurveyCard({
  siteLabel,
  formName,
  timeText,
  status,
  badge,
  coverPhoto,
  rejectionReason,
  onPress,
  style,
}: SurveyCardProps): ReactElement {
  const styles = useStyles();
  const statusAppearance = SURVEY_STATUS_APPEARANCE[status];
  const badgeColor = badge.color ?? 'secondaryText';

  return (
    <Touchable
      aria-label={[siteLabel, formName, statusAppearance.label, badge.label, timeText].join(', ')}
      accessibilityHint={rejectionReason}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <View style={styles.cover}>
        {coverPhoto ? (
          <AttachmentThumbnail attachment={coverPhoto} size={COVER_SIZE} />
        ) : (
          <Icon name="home-outline" size={30} color="secondaryText" />
        )}
      </View>
      <View style={styles.body}>
        <View style={[styles.wrappingRow, styles.titleRow]}>
          <AppText variant="label" numberOfLines={2} style={styles.shrinking}>
            {siteLabel}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {timeText}
          </AppText>
        </View>
        <AppText variant="detail" color="secondaryText" numberOfLines={1}>
          {formName}
        </AppText>
        <View style={[styles.wrappingRow, styles.statusRow]}>
          <StatusChip {...statusAppearance} />
          <View style={styles.badge}>
            <Icon name={badge.icon} size={16} color={badgeColor} />
            <AppText
              variant="caption"
              color={badgeColor}
              numberOfLines={1}
              style={styles.shrinking}
            >
              {badge.label}
            </AppText>
          </View>
        </View>
        {rejectionReason !== undefined && (
          <AppText variant="detail" color="error" numberOfLines={2} style={styles.statusRow}>
            “{rejectionReason}”
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  card: { ...getCardStyle(palette), flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: palette.mutedSurface,
  },
  body: { flex: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titleRow: { justifyContent: 'space-between', marginTop: -2 },
  statusRow: { marginTop: spacing.xs, rowGap: spacing.xs },
  badge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
}));
