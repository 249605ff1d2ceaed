import type { ReactElement } from 'react';
import { useConnection } from '../../../app';
import type { AuditFilter } from '../../../app/audit/useAuditEntries';
import { formatDate, formatTimeWithSeconds, getTimeZoneNote } from '../../../app/formatting';
import type { AuditEntry } from '../../../protocol/generated';
import { AppText, BottomSheet, RaisedButton, Row, RowGroup } from '../../components';
import { formatChange } from './AuditEntryRow';

interface AuditEntrySheetProps {
  readonly entry: AuditEntry;
  readonly timeZone: string;
  readonly onSelectUser: (user: AuditFilter['user']) => void;
  readonly onClose: () => void;
}

export function AuditEntrySheet({
  entry,
  timeZone,
  onSelectUser,
  onClose,
}: AuditEntrySheetProps): ReactElement {
  const { isOffline } = useConnection();
  const { ts, userId, userName, changes } = entry;
  const timeText = `${formatDate(ts, timeZone)} ${formatTimeWithSeconds(ts, timeZone)}`;
  const footer = userId !== null && userName !== null && (
    <RaisedButton
      variant="secondary"
      label="Show this person’s activity"
      isDisabled={isOffline}
      onPress={() => onSelectUser({ id: userId, name: userName })}
    />
  );
  return (
    <BottomSheet
      isOpen
      title={entry.targetName}
      subtitle={[timeText, getTimeZoneNote(ts, timeZone), entry.sectionName].filter(Boolean).join(' · ')}
      footer={footer}
      onClose={onClose}
    >
      <AppText>{entry.summary}.</AppText>
      {changes.length > 0 && (
        <RowGroup isInset>
          {changes.map((change) => (
            <Row key={change.label}>
              <AppText>
                <AppText color="secondary">{change.label}: </AppText>
                {formatChange(change)}
              </AppText>
            </Row>
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
