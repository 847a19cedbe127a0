import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { StackHeader } from '../../../components/layout';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { useDraftValue } from '../hooks/useDraftValue';
import { SaveFailureNotice } from './SaveFailureNotice';
import { SaveStatus } from './SaveStatus';

interface DraftHeaderProps {
  editor: DraftEditor;
  formName: string;
  children: ReactNode;
}

export function DraftHeader({ editor, formName, children }: DraftHeaderProps): ReactElement {
  const siteLabel = useDraftValue(editor, (content) => content.siteLabel.trim());
  const saveErrorCode = useStore(editor.store, (state) => state.saveErrorCode);
  return (
    <StackHeader
      exitKind="close"
      title={siteLabel || 'New site'}
      subtitle={formName}
      action={<SaveStatus isSaved={saveErrorCode === null} />}
    >
      {children}
      {saveErrorCode && <SaveFailureNotice editor={editor} errorCode={saveErrorCode} />}
    </StackHeader>
  );
}
