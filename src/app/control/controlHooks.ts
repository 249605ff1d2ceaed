import { useStore } from 'zustand';
import type { Tag } from '../../protocol/generated';
import { useConnection } from '../connection/useConnection';
import { useLiveReading } from '../live/useLiveReading';
import { useServerTime } from '../live/useServerTime';
import { useDevice, useOpenCommand } from '../site/siteHooks';
import { useServices } from '../useServices';
import { PROGRESS_RETENTION_MS } from './CommandMonitor';
import { canBeInProgress, findCurrentProgress, type CommandProgress } from './commandProgress';
import { listCommandSteps, type CommandStep } from './commandSteps';
import { quoteCommandValue, type ControlConditions } from './controlRules';

export function useCommandProgress(commandId: string | null): CommandProgress | undefined {
  const { store } = useServices().commandMonitor;
  return useStore(store, (progressById) => (commandId === null ? undefined : progressById.get(commandId)));
}

/** The tag's unfinished or recent command, by any user. */
export function useTagProgress(tagId: string): CommandProgress | undefined {
  const { store } = useServices().commandMonitor;
  const nowMs = useServerTime(60_000);
  const progress = useStore(store, (progressById) => findCurrentProgress(progressById.values(), tagId));
  return progress && nowMs - progress.startedAtMs < PROGRESS_RETENTION_MS ? progress : undefined;
}

export function useCommandSteps(tag: Tag, progress: CommandProgress): CommandStep[] {
  return listCommandSteps(progress, {
    deviceName: useDevice(tag.deviceId)?.name ?? 'The device',
    valueText: quoteCommandValue(tag, progress.requested),
    nowMs: useServerTime(1),
  });
}

export function useControlConditions(tag: Tag): ControlConditions {
  const { isOnline, isDatabaseAvailable } = useConnection();
  const hasOpenCommand = useOpenCommand(tag.id) !== undefined;
  const progress = useTagProgress(tag.id);
  const hasUnresolvedCommand = useStore(
    useServices().serverClock.store,
    ({ nowMs }) => progress !== undefined && canBeInProgress(progress, nowMs),
  );
  return {
    tag,
    isOnline,
    isDatabaseAvailable,
    isDeviceOnline: useDevice(tag.deviceId)?.online ?? false,
    isBusy: hasOpenCommand || hasUnresolvedCommand,
    reading: useLiveReading(tag.id),
    feedbackReading: useLiveReading(tag.options.feedbackTagId),
  };
}
