import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { FormField } from '../../../api/types';
import { AppText, Card, FieldError, FieldLabel, StatusChip } from '../../../components/ui';
import { getAttachmentLimits } from '../../../core/surveys/fieldValidation';
import { createStyles, spacing, type Tone } from '../../../theme';

interface AttachmentFieldCardProps {
  field: FormField;
  count: number;
  errorMessage?: string | null;
  children: ReactNode;
}

function getCountTone(count: number, minCount: number): Tone {
  if (count === 0) {
    return 'neutral';
  }
  return count < minCount ? 'warning' : 'success';
}

/** The label, count, limits and validation error of a photo or file field. */
export function AttachmentFieldCard({
  field,
  count,
  errorMessage,
  children,
}: AttachmentFieldCardProps): ReactElement {
  const styles = useStyles();
  const { minCount, maxCount } = getAttachmentLimits(field);
  const hint = [minCount > 0 && `At least ${minCount}.`, field.hint].filter(Boolean).join(' ');

  return (
    <Card style={Boolean(errorMessage) && styles.invalid}>
      <View>
        <View style={styles.header}>
          <View style={styles.label}>
            <FieldLabel label={field.label} isRequired={minCount > 0} />
          </View>
          <StatusChip label={`${count} / max ${maxCount}`} tone={getCountTone(count, minCount)} />
        </View>
        {hint !== '' && (
          <AppText variant="detail" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <FieldError message={errorMessage} />
      {children}
      {count >= maxCount && (
        <AppText variant="detail" color="secondaryText">
          That’s the maximum. Remove a {field.type} to add another.
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  invalid: { boxShadow: `0 0 0 2px ${palette.tones.error.text}` },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { flex: 1 },
}));
