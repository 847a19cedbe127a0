import { type ReactElement, useState } from 'react';

import { Button, Notice, Sheet, TextField } from '../../../../components/ui';
import { formatCoordinates } from '../../../../core/formatting/locations';
import { formatDistance } from '../../../../core/formatting/quantities';
import type { Coordinates } from '../../../../core/geometry/coordinates';
import {
  type CoordinateReading,
  readCoordinateInput,
} from '../../../../core/surveys/coordinateInput';
import { useActiveProject } from '../../../../hooks/useActiveProject';
import { playErrorHaptic } from '../../../../platform/haptics';

// Long enough for a pasted map link.
const MAX_TEXT_LENGTH = 2000;

const ERROR_MESSAGES = {
  unreadable: 'Enter a latitude and a longitude, such as -35.7120, 150.1773',
  out_of_range: 'Latitude goes up to 90 and longitude up to 180. Grid references don’t work here.',
};

const BUTTON_LABELS: Partial<Record<CoordinateReading['kind'], string>> = {
  outside: 'Use them anyway',
  sign_corrected: 'Use the corrected position',
  order_corrected: 'Use the corrected position',
};

interface ReadingNoticeProps {
  reading: Extract<CoordinateReading, { coordinates: Coordinates }>;
}

function ReadingNotice({ reading }: ReadingNoticeProps): ReactElement {
  const position = formatCoordinates(reading.coordinates);
  const suggestion = `Did you mean ${position}?`;
  switch (reading.kind) {
    case 'inside':
      return <Notice tone="success" title={position} message="Inside the project area." />;
    case 'outside':
      return (
        <Notice
          tone="warning"
          title={position}
          message={`That is ${formatDistance(reading.distanceM)} outside the project area.`}
        />
      );
    case 'sign_corrected':
      return <Notice tone="warning" title="Check the minus sign" message={suggestion} />;
    case 'order_corrected':
      return <Notice tone="warning" title="These look swapped" message={suggestion} />;
  }
}

interface CoordinatesFormProps {
  onConfirm: (coordinates: Coordinates) => void;
}

function CoordinatesForm({ onConfirm }: CoordinatesFormProps): ReactElement {
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const reading = readCoordinateInput(text, useActiveProject().extent);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function handleConfirm(): void {
    if ('coordinates' in reading) {
      onConfirm(reading.coordinates);
    } else {
      playErrorHaptic();
      setErrorMessage(ERROR_MESSAGES[reading.kind]);
    }
  }

  return (
    <>
      <TextField
        label="Latitude and longitude"
        hint="Decimal, degrees and minutes, or a map link."
        placeholder="-35.7120, 150.1773"
        value={text}
        onChangeText={handleChangeText}
        errorMessage={errorMessage}
        maxLength={MAX_TEXT_LENGTH}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {'coordinates' in reading && <ReadingNotice reading={reading} />}
      <Button
        label={BUTTON_LABELS[reading.kind] ?? 'Use these coordinates'}
        onPress={handleConfirm}
      />
    </>
  );
}

interface CoordinatesSheetProps extends CoordinatesFormProps {
  onClose: () => void;
}

export function CoordinatesSheet({ onConfirm, onClose }: CoordinatesSheetProps): ReactElement {
  return (
    <Sheet title="Type coordinates" onClose={onClose}>
      <CoordinatesForm onConfirm={onConfirm} />
    </Sheet>
  );
}
