import type { ReactElement } from 'react';
import { useDevice, useSection, useTag } from '../../../app';
import { getOutcome, type CommandProgress } from '../../../app/control/commandProgress';
import { useTagProgress } from '../../../app/control/controlHooks';
import { getStateTagId, listControlActions } from '../../../app/control/controlRules';
import { useControlFlow } from '../../../app/control/useControlFlow';
import { useTagDisplay } from '../../../app/dashboard/useTagDisplays';
import type { Tag } from '../../../protocol/generated';
import { TagTrend } from '../../charts/TagTrend';
import { RecentAlarms } from '../../alarms/RecentAlarms';
import { PageFrame, showToast } from '../../components';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { CommandSummary } from '../../control/CommandSummary';
import { ControlButtons } from '../../control/ControlButtons';
import { ControlSheet } from '../../control/ControlSheet';
import { UnavailablePage } from '../../editors/plant/UnavailablePage';
import type { RootScreenProps } from '../../navigation/routes';
import { WatchlistButton } from '../../tags/WatchlistButton';
import { FeedbackRows } from './FeedbackRows';
import { LiveValueTile } from './LiveValueTile';
import { SourceRows } from './SourceRows';
import { ThresholdSummary } from './ThresholdSummary';

type Navigation = RootScreenProps<'TagDetail'>['navigation'];

const OUTCOME_TEXTS = {
  applied: 'command applied',
  failed: 'command failed. Nothing was changed.',
  timedOut: 'command timed out. It may still have run.',
} as const;

function showOutcomeToast(tag: Tag, progress: CommandProgress): void {
  const outcome = getOutcome(progress);
  if (outcome)
    showToast(`${tag.name}: ${OUTCOME_TEXTS[outcome]}`, outcome === 'applied' ? 'success' : 'error');
}

/** A component of its own, so that a reading re-renders the tile and not the screen. */
function LiveValue({ tag }: { readonly tag: Tag }): ReactElement | null {
  const display = useTagDisplay(tag.id);
  return display ? <LiveValueTile display={display} /> : null;
}

function TagDetail({
  tag,
  navigation,
}: {
  readonly tag: Tag;
  readonly navigation: Navigation;
}): ReactElement {
  const path = [useSection(tag.sectionId)?.name, useDevice(tag.deviceId)?.name];
  const progress = useTagProgress(tag.id);
  const flow = useControlFlow(tag, (ended) => {
    if (!navigation.isFocused()) showOutcomeToast(tag, ended);
  });
  return (
    <PageFrame
      title={tag.name}
      subtitle={path.filter(Boolean).join(' › ')}
      onBack={() => navigation.goBack()}
      actions={<WatchlistButton tagId={tag.id} />}
      banner={<OfflineBanner />}
      footer={listControlActions(tag).length > 0 && <ControlButtons tag={tag} onPress={flow.beginAction} />}
    >
      <LiveValue tag={tag} />
      <FeedbackRows tag={tag} />
      {progress && (
        <CommandSummary
          tag={tag}
          progress={progress}
          onPress={() =>
            flow.goToStep({ name: 'tracking', requested: progress.requested, commandId: progress.id })
          }
        />
      )}
      <TagTrend tagId={getStateTagId(tag)} />
      <ThresholdSummary tag={tag} />
      <RecentAlarms tagId={tag.id} />
      <SourceRows tag={tag} />
      <ControlSheet tag={tag} flow={flow} />
    </PageFrame>
  );
}

export function TagDetailScreen({ route, navigation }: RootScreenProps<'TagDetail'>): ReactElement {
  const tag = useTag(route.params.tagId);
  // The key closes an open sheet when a notification replaces the tag, so that it cannot command the new one.
  if (tag) return <TagDetail key={tag.id} tag={tag} navigation={navigation} />;
  return <UnavailablePage objectName="Tag" cause="missing" />;
}
