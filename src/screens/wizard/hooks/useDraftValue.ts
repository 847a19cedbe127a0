import { useStore } from 'zustand';

import type { DraftContent } from '../../../core/surveys/survey';
import type { DraftEditor } from '../../../services/surveys/draftEditor';

/** Re-renders the caller only when the selected part of the draft changes. */
export function useDraftValue<Value>(
  editor: DraftEditor,
  selectValue: (content: DraftContent) => Value,
): Value {
  return useStore(editor.store, (state) => selectValue(state.content));
}
