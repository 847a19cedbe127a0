import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText, Button, Sheet, TextField } from '../../../../components/ui';
import { formatCount, formatInteger } from '../../../../core/formatting/quantities';
import { getOptionCountError } from '../../../../core/forms/fieldRules';
import { appendOptions, parseOptionList } from '../../../../core/forms/optionList';
import { createStyles, radius, spacing } from '../../../../theme';

const MAX_PREVIEW_COUNT = 12;

interface PasteOptionsSheetProps {
  options: string[];
  onChange: (options: string[]) => void;
  onClose: () => void;
}

function PasteOptionsForm({ options, onChange, onClose }: PasteOptionsSheetProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const pastedOptions = parseOptionList(text);
  const mergedOptions = appendOptions(options, pastedOptions);
  const countError = getOptionCountError(mergedOptions.length);
  const hiddenCount = pastedOptions.length - MAX_PREVIEW_COUNT;
  const isEmpty = pastedOptions.length === 0;

  return (
    <>
      <TextField
        label="Your list"
        hint="One option a line, or separated by commas. Bullets, numbering and repeats are removed."
        multiline
        autoCorrect={false}
        value={text}
        errorMessage={countError}
        onChangeText={setText}
        style={styles.input}
      />
      {!isEmpty && (
        <View style={styles.preview}>
          {pastedOptions.slice(0, MAX_PREVIEW_COUNT).map((option) => (
            <View key={option} style={styles.chip}>
              <AppText variant="detailStrong" color="info" numberOfLines={1}>
                {option}
              </AppText>
            </View>
          ))}
          {hiddenCount > 0 && (
            <AppText variant="detail" color="secondaryText">
              and {formatInteger(hiddenCount)} more
            </AppText>
          )}
        </View>
      )}
      <Button
        label={isEmpty ? 'Add options' : `Add ${formatCount(pastedOptions.length, 'option')}`}
        isDisabled={isEmpty || countError !== undefined}
        onPress={() => {
          onClose();
          onChange(mergedOptions);
        }}
      />
    </>
  );
}

/** Shows how a pasted list will be split before it is added to `options`. */
export function PasteOptionsSheet(props: PasteOptionsSheetProps): ReactElement {
  return (
    <Sheet
      title="Paste a list"
      subtitle="From a document, spreadsheet or message"
      onClose={props.onClose}
    >
      <PasteOptionsForm {...props} />
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  input: { height: 132 },
  preview: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.tones.info.fill,
  },
}));
