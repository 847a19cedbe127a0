import type { ReactElement } from 'react';

import { IconTile, ListCard, SectionTitle } from '../../../../components/ui';
import { useFormDraft } from '../hooks/useFormDraft';
import { SwitchRow } from './SwitchRow';

export function PublicationCard(): ReactElement {
  const { editor, draft } = useFormDraft();
  const isPublished = draft.content.published;
  return (
    <>
      <SectionTitle title="Availability" />
      <ListCard>
        <SwitchRow
          title="Published"
          detail={
            isPublished
              ? 'Surveyors can choose it. Surveys already started keep their version.'
              : 'Hidden from the form picker. Surveys already started can still be submitted.'
          }
          leading={
            <IconTile
              icon={isPublished ? 'eye-outline' : 'eye-off-outline'}
              tone={isPublished ? 'success' : 'neutral'}
            />
          }
          value={isPublished}
          onChange={(published) => editor.updateContent({ published })}
        />
      </ListCard>
    </>
  );
}
