import type { ReactElement } from 'react';

import type { FormField, Location } from '../../../api/types';
import { useToast } from '../../../hooks/useToast';
import { AttachmentFieldCard } from './AttachmentFieldCard';
import { FileField } from './FileField';
import { PhotoField } from './PhotoField';
import { FILE_TILES, PHOTO_TILES, SourceTiles } from './SourceTiles';

interface AttachmentFieldProps {
  /** Null in a form preview, which saves nothing. */
  surveyId: string | null;
  field: FormField;
  siteLocation: Location | null;
  errorMessage?: string | null;
}

/** The wizard's card for a photo or file field. */
export function AttachmentField({ surveyId, ...props }: AttachmentFieldProps): ReactElement {
  const showToast = useToast();
  const { field, errorMessage } = props;
  const isPhotoField = field.type === 'photo';

  if (surveyId !== null) {
    const Field = isPhotoField ? PhotoField : FileField;
    return <Field surveyId={surveyId} {...props} />;
  }
  return (
    <AttachmentFieldCard field={field} count={0} errorMessage={errorMessage}>
      <SourceTiles<string>
        tiles={isPhotoField ? PHOTO_TILES : FILE_TILES}
        field={field}
        count={0}
        onSelect={() => showToast({ message: `This is a preview, so no ${field.type} is added.` })}
      />
    </AttachmentFieldCard>
  );
}
