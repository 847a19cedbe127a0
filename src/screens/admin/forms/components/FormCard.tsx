import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  IconButton,
  IconTile,
  StatusChip,
  type StatusChipProps,
  Touchable,
} from '../../../../components/ui';
import { hasUnsavedChanges } from '../../../../core/forms/formDraft';
import type { FormListEntry } from '../../../../core/forms/formList';
import { describeSteps, formatFormName } from '../../../../core/forms/formText';
import { createStyles, getCardStyle, spacing } from '../../../../theme';

const PUBLISHED_CHIP: StatusChipProps = {
  tone: 'success',
  icon: 'check-circle',
  label: 'Published',
};
const UNPUBLISHED_CHIP: StatusChipProps = {
  tone: 'neutral',
  icon: 'eye-off',
  label: 'Unpublished',
};
const UNSAVED_CHIP: StatusChipProps = { tone: 'warning', icon: 'pencil', label: 'Unsaved changes' };

function listStatusChips({ savedForm, draft }: FormListEntry): StatusChipProps[] {
  if (!savedForm) {
    return [{ ...UNSAVED_CHIP, label: 'Only on this phone' }];
  }
  const publicationChip = savedForm.published ? PUBLISHED_CHIP : UNPUBLISHED_CHIP;
  return hasUnsavedChanges(draft) ? [publicationChip, UNSAVED_CHIP] : [publicationChip];
}

interface FormCardProps {
  entry: FormListEntry;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function FormCard({ entry, onPress, onOpenMenu }: FormCardProps): ReactElement {
  const styles = useStyles();
  const form = entry.savedForm ?? entry.draft.content;
  const name = formatFormName(form.name);
  const chips = listStatusChips(entry);
  const description = describeSteps(form.steps);

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[name, ...chips.map((chip) => chip.label), description].join(', ')}
        onPress={onPress}
        style={styles.button}
      >
        <IconTile
          icon="clipboard-text-outline"
          tone={entry.savedForm?.published ? 'info' : 'neutral'}
        />
        <View style={styles.body}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
          <View style={styles.chips}>
            {chips.map((chip) => (
              <StatusChip key={chip.label} {...chip} />
            ))}
            {entry.savedForm && (
              <AppText variant="caption" color="secondaryText">
                Version {entry.savedForm.version}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="secondaryText"
        accessibilityLabel={`Menu for form ${name}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: { ...getCardStyle(palette), flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
  body: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
