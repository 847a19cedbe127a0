import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionBar, ScreenBody } from '../../../components/layout';
import { Button, StateMessage } from '../../../components/ui';

interface ExportResultProps {
  fileName: string;
  onShare: () => void;
  onRestart: () => void;
}

/** Lets a finished export be shared again without another download. */
export function ExportResult({ fileName, onShare, onRestart }: ExportResultProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ScreenBody>
        <StateMessage
          icon="file-check-outline"
          tone="success"
          title="Your export is ready"
          message={fileName}
          secondaryAction={{ label: 'Make another export', onPress: onRestart }}
        />
      </ScreenBody>
      <ActionBar
        secondary={<Button variant="outlined" label="Done" onPress={() => navigation.goBack()} />}
        primary={<Button icon="share-variant" label="Share file" onPress={onShare} />}
      />
    </>
  );
}
