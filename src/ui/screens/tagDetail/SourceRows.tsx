import type { ReactElement } from 'react';
import { useConnection, useDevice, useLiveReading, useTag } from '../../../app';
import { formatTagValueWithUnit, QUALITY_LABELS } from '../../../app/formatting';
import type { Tag } from '../../../protocol/generated';
import { RowGroup, ValueRow } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

/** The tag whose value confirms this tag's commands. */
export function FeedbackRow({ tag }: { readonly tag: Tag }): ReactElement | null {
  const navigation = useRootNavigation();
  const { isOffline } = useConnection();
  const feedbackTag = useTag(tag.options.feedbackTagId);
  const reading = useLiveReading(feedbackTag?.id);
  if (!feedbackTag) return null;
  const qualityNote = reading && reading.quality !== 'good' ? ` · ${QUALITY_LABELS[reading.quality]}` : '';
  return (
    <RowGroup>
      <ValueRow
        label={feedbackTag.name}
        description={`Feedback${qualityNote}`}
        value={formatTagValueWithUnit(feedbackTag, reading?.value)}
        valueColor={reading?.quality === 'good' && !isOffline ? 'text' : 'secondary'}
        onPress={() => navigation.push('TagDetail', { siteId: tag.siteId, tagId: feedbackTag.id })}
      />
    </RowGroup>
  );
}

export function SourceRows({ tag }: { readonly tag: Tag }): ReactElement {
  const navigation = useRootNavigation();
  const { isOnline } = useConnection();
  const device = useDevice(tag.deviceId);
  const { siteId, deviceId } = tag;
  return (
    <RowGroup title="Source">
      {device && (
        <ValueRow
          label={device.name}
          description={(isOnline && device.offlineCause) || undefined}
          value={isOnline ? (device.online ? 'Online' : 'Offline') : undefined}
          valueColor={device.online ? 'secondary' : 'criticalText'}
          onPress={() => navigation.navigate('DeviceDetail', { siteId, deviceId })}
        />
      )}
      {tag.permissions.canConfigure && (
        <ValueRow
          label="Edit tag"
          value={tag.address ?? 'No address'}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TagEditor', { siteId, deviceId, tagId: tag.id })}
        />
      )}
    </RowGroup>
  );
}
