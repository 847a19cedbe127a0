import type { ReactElement } from 'react';

import { DividedList, Icon, ListCard, ListRow, Touchable } from '../../../components/ui';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { QueuedSurvey } from '../../../database/repositories/outbox';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';
import { formatQueueStatus, formatRetryTime } from '../queueText';
import { AttachmentUploadRow } from './AttachmentUploadRow';
import { IconCaption } from './IconCaption';
import { OtherProjectLabel } from './OtherProjectLabel';

interface PendingSurveyCardProps {
  survey: QueuedSurvey;
  now: Date;
  isExpanded: boolean;
  onToggle: () => void;
}

function AttachmentUploadList({ survey }: Pick<PendingSurveyCardProps, 'survey'>): ReactElement {
  const { attachments } = useSurveyAttachments(survey.id);
  const photos = attachments.filter((attachment) => attachment.kind === 'photo');
  return (
    <DividedList>
      {attachments.map((attachment) => {
        const name =
          attachment.kind === 'photo'
            ? `Photo ${photos.indexOf(attachment) + 1}`
            : (attachment.fileName ?? 'File');
        return <AttachmentUploadRow key={attachment.id} attachment={attachment} name={name} />;
      })}
    </DividedList>
  );
}

export function PendingSurveyCard({
  survey,
  now,
  isExpanded,
  onToggle,
}: PendingSurveyCardProps): ReactElement {
  const isOnline = useIsOnline();
  const hasAttachments = survey.unsentAttachmentCount > 0;
  const chevron = <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />;
  const header = (
    <ListRow
      title={formatSiteLabel(survey.siteLabel)}
      detail={formatQueueStatus(survey)}
      trailing={hasAttachments && chevron}
    >
      {isOnline && survey.retryAt !== null && (
        <IconCaption
          icon="clock-outline"
          text={formatRetryTime(survey.retryAt, now)}
          color="warning"
        />
      )}
      <OtherProjectLabel survey={survey} />
    </ListRow>
  );

  if (!hasAttachments) {
    return <ListCard>{header}</ListCard>;
  }
  return (
    <ListCard>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        {header}
      </Touchable>
      {isExpanded && <AttachmentUploadList survey={survey} />}
    </ListCard>
  );
}
