import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';

import { fetchFormTemplates } from '../../../../api/forms';
import type { FormTemplate } from '../../../../api/types';
import {
  AppText,
  DividedList,
  type IconName,
  IconTile,
  ListRow,
  Notice,
  Sheet,
  SkeletonList,
} from '../../../../components/ui';
import { getErrorMessage } from '../../../../core/errorMessages';
import type { FormContent } from '../../../../core/forms/formContent';
import { describeSteps } from '../../../../core/forms/formText';
import {
  BLANK_CONTENT,
  getCopyContent,
  getTemplateContent,
} from '../../../../core/forms/initialContent';
import { useForms } from '../../../../hooks/useForms';
import { useUserServices } from '../../../../hooks/useServices';
import { useStartForm } from '../hooks/useStartForm';

const TEMPLATE_ICONS: Partial<Record<FormTemplate['id'], IconName>> = {
  'rapid-damage': 'home-alert-outline',
  'building-construction': 'home-search-outline',
  'rural-losses': 'barn',
};

interface TemplateListProps {
  onSelect: (content: FormContent) => void;
}

function TemplateList({ onSelect }: TemplateListProps): ReactElement {
  const { api } = useUserServices();
  const query = useQuery({
    queryKey: ['formTemplates'],
    queryFn: () => fetchFormTemplates(api),
    staleTime: Infinity,
    refetchOnReconnect: true,
  });

  if (query.isPending) {
    return <SkeletonList rowCount={3} />;
  }
  if (query.isError) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title="The templates didn’t load"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <DividedList>
      {query.data.map((template) => (
        <ListRow
          key={template.id}
          title={template.name}
          detail={template.description}
          leading={<IconTile tone="warning" icon={TEMPLATE_ICONS[template.id] ?? 'form-select'} />}
          onPress={() => onSelect(getTemplateContent(template))}
        />
      ))}
    </DividedList>
  );
}

interface NewFormSheetProps {
  onClose: () => void;
}

export function NewFormSheet({ onClose }: NewFormSheetProps): ReactElement {
  const startForm = useStartForm();
  const forms = useForms().data ?? [];
  // A second tap while the sheet animates closed would store a second draft.
  const hasStartedRef = useRef(false);

  function handleSelect(content: FormContent): void {
    if (!hasStartedRef.current) {
      hasStartedRef.current = true;
      onClose();
      startForm(content);
    }
  }

  return (
    <Sheet title="New form" subtitle="Choose where to start" onClose={onClose}>
      <ListRow
        title="Blank form"
        detail="Add your own steps and fields"
        leading={<IconTile icon="plus" />}
        onPress={() => handleSelect(BLANK_CONTENT)}
      />
      <AppText role="heading" variant="captionStrong" color="secondaryText">
        Templates
      </AppText>
      <TemplateList onSelect={handleSelect} />
      {forms.length > 0 && (
        <AppText role="heading" variant="captionStrong" color="secondaryText">
          Your forms
        </AppText>
      )}
      <DividedList>
        {forms.map((form) => (
          <ListRow
            key={form.id}
            title={`Copy ${form.name}`}
            detail={describeSteps(form.steps)}
            leading={<IconTile icon="content-copy" tone="neutral" />}
            onPress={() => handleSelect(getCopyContent(form))}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
