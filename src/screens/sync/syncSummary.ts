import type { IconName } from '../../components/ui';
import { getMessageForCode } from '../../core/errorMessages';
import type { AppErrorCode } from '../../core/errors';
import { formatCount } from '../../core/formatting/quantities';
import type { NetworkStatus } from '../../platform/connectivity';
import type { SyncPhase } from '../../stores/syncStore';
import type { Tone } from '../../theme';

interface SyncConditions {
  networkStatus: NetworkStatus;
  phase: SyncPhase;
  lastErrorCode: AppErrorCode | null;
  pendingCount: number;
  failedCount: number;
}

interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

function getOfflineSummary(conditions: SyncConditions): SyncSummary {
  const { networkStatus, pendingCount, failedCount } = conditions;
  const isDisconnected = networkStatus === 'disconnected';
  const recovery = isDisconnected ? 'when you have signal' : 'when it answers';
  const waitingCount = pendingCount + failedCount;
  const queueText =
    waitingCount > 0
      ? `${formatCount(waitingCount, 'survey is', 'surveys are')} safe on this phone`
      : 'Nothing is waiting to upload';
  return {
    icon: isDisconnected ? 'wifi-off' : 'cloud-off-outline',
    tone: 'neutral',
    title: isDisconnected ? 'You’re offline' : 'Can’t reach the server',
    message: `${queueText}. Sync starts again ${recovery}.`,
  };
}

/** Returns the screen's headline: the most pressing of the current conditions. */
export function getSyncSummary(conditions: SyncConditions): SyncSummary {
  const { networkStatus, phase, lastErrorCode, pendingCount, failedCount } = conditions;
  // Uploads can fill a weak link, so that the reachability check fails while they progress.
  if (networkStatus === 'disconnected' || (networkStatus !== 'online' && phase !== 'uploading')) {
    return getOfflineSummary(conditions);
  }
  if (pendingCount > 0 && (phase === 'sending_answers' || phase === 'uploading')) {
    return {
      icon: 'cloud-upload',
      tone: 'info',
      title: `Uploading ${formatCount(pendingCount, 'survey')}`,
      message: 'Sending answers first',
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-clock',
      tone: 'warning',
      title: `${formatCount(pendingCount, 'survey')} waiting to upload`,
      message: 'Your work is safe on this phone. Banksia will keep trying.',
    };
  }
  if (failedCount > 0) {
    return {
      icon: 'cloud-alert',
      tone: 'error',
      title: `${formatCount(failedCount, 'survey')} didn’t upload`,
      message: 'Your work stays on this phone until the server has all of it.',
    };
  }
  if (phase !== 'idle') {
    return {
      icon: 'cloud-sync',
      tone: 'info',
      title: 'Checking for updates',
      message: 'Getting the latest forms, layers and surveys from your team.',
    };
  }
  if (lastErrorCode !== null) {
    return {
      icon: 'cloud-alert',
      tone: 'warning',
      title: 'Couldn’t get updates',
      message: `${getMessageForCode(lastErrorCode)} Your work is safe on this phone.`,
    };
  }
  return {
    icon: 'cloud-check',
    tone: 'success',
    title: 'All synced',
    message: 'Every survey you’ve submitted is on the server, with its photos and files.',
  };
}
