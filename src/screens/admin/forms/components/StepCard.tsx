import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, FieldError, IconButton, InputBox } from '../../../../components/ui';
import type { StepContent } from '../../../../core/forms/formContent';
import { createStyles, fontFamilies, getCardStyle, spacing } from '../../../../theme';
import type { OverlaySetter } from '../builderOverlay';
import type { ErrorDisplay } from '../hooks/useFormValidation';
import { FieldRow } from './FieldRow';
import { StepNumberBadge } from './StepNumberBadge';

interface StepCardProps {
  step: StepContent;
  stepNumber: number;
  isJustAdded: boolean;
  errorDisplay: ErrorDisplay;
  onChangeTitle: (title: string) => void;
  setOverlay: OverlaySetter;
}

export function StepCard({
  step,
  stepNumber,
  isJustAdded,
  errorDisplay: { getAnchor, getMessage },
  onChangeTitle,
  setOverlay,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const titleError = getMessage(`stepTitle:${step.id}`);
  const fieldsError = getMessage(`stepFields:${step.id}`);

  return (
    <View style={styles.card}>
      <View ref={getAnchor(`stepTitle:${step.id}`)} style={styles.header}>
        <View style={styles.titleRow}>
          <StepNumberBadge stepNumber={stepNumber} />
          <View style={styles.titleBox}>
            <InputBox
              aria-label={`Title of step ${stepNumber}`}
              placeholder="Step title"
              enterKeyHint="done"
              autoFocus={isJustAdded}
              value={step.title}
              isInvalid={titleError !== undefined}
              onChangeText={onChangeTitle}
              style={step.title !== '' && styles.title}
            />
          </View>
          <IconButton
            icon="dots-vertical"
            accessibilityLabel={`Menu for step ${stepNumber}`}
            onPress={() => setOverlay({ kind: 'stepMenu', stepId: step.id })}
          />
        </View>
        <FieldError message={titleError} />
      </View>
      {step.fields.map((field) => (
        <FieldRow
          key={field.id}
          ref={getAnchor(`field:${field.id}`)}
          stepId={step.id}
          field={field}
          errorMessage={getMessage(`field:${field.id}`)}
          setOverlay={setOverlay}
        />
      ))}
      {fieldsError !== undefined && (
        <View ref={getAnchor(`stepFields:${step.id}`)} style={styles.fieldsError}>
          <FieldError message={fieldsError} />
        </View>
      )}
      <Button
        variant="text"
        icon="plus"
        label="Add field"
        accessibilityLabel={`Add field to step ${stepNumber}`}
        onPress={() => setOverlay({ kind: 'addField', stepId: step.id })}
        style={styles.addButton}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: getCardStyle(palette),
  header: { gap: spacing.sm, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  titleBox: { flex: 1, marginLeft: spacing.md },
  title: { fontFamily: fontFamilies.semibold },
  fieldsError: { padding: spacing.lg, backgroundColor: palette.tones.error.fill },
  addButton: { borderTopWidth: 1, borderColor: palette.divider },
}));
