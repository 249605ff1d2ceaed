import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ReactElement } from 'react';
import { useConnection, useServices, useSite } from '../../../app';
import { formatDate } from '../../../app/formatting';
import { useGatewayKey } from '../../../app/plant/useGatewayKey';
import { getErrorMessage } from '../../../protocol/apiErrors';
import {
  AppText,
  BottomSheet,
  ConfirmationSheet,
  RaisedButton,
  RetryRow,
  RowGroup,
  showToast,
  TextField,
  ValueRow,
} from '../../components';

const CONFIRMATIONS = {
  issue: {
    title: 'Replace the key?',
    message: 'The current key stops working at once. No readings arrive until the gateway has the new one.',
    confirmLabel: 'Replace',
  },
  revoke: {
    title: 'Revoke the key?',
    message: 'The gateway can no longer send readings or fetch commands, until you create another key.',
    confirmLabel: 'Revoke',
  },
} as const;

function IssuedKeySheet({
  gatewayKey,
  onClose,
}: {
  readonly gatewayKey: string;
  readonly onClose: () => void;
}): ReactElement {
  const { session } = useServices();
  return (
    <BottomSheet
      isOpen
      title="Gateway key"
      subtitle="Shown only this once"
      onClose={onClose}
      footer={<RaisedButton label="I’ve copied it" onPress={onClose} />}
    >
      {/* An input that ignores edits: unlike selectable text, it wraps anywhere and selects as a whole. */}
      <TextField
        multiline
        selectTextOnFocus
        label="Key"
        kind="code"
        showSoftInputOnFocus={false}
        value={gatewayKey}
        onChangeText={() => undefined}
        hint="Tap it to select and copy it."
      />
      <AppText selectable color="label">
        The gateway sends it as a bearer token to {session.getServerAddress()}/gateway/readings
      </AppText>
    </BottomSheet>
  );
}

export function GatewayKeyRows({ deviceId }: { readonly deviceId: string }): ReactElement {
  const { timezone } = useSite();
  const { isOnline } = useConnection();
  const { issuedAt, ...actions } = useGatewayKey(deviceId);
  const [actionToConfirm, setActionToConfirm] = useState<keyof typeof CONFIRMATIONS | null>(null);
  const isDisabled = !isOnline || actions.issue.isPending || actions.revoke.isPending;

  const runAction = (name: keyof typeof CONFIRMATIONS): void => {
    setActionToConfirm(null);
    actions[name].mutate(undefined, {
      onSuccess: () => name === 'revoke' && showToast('Key revoked'),
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  };

  return (
    <>
      <RowGroup title="Gateway key">
        {issuedAt.isPending && <ValueRow label="Loading…" labelColor="secondary" />}
        {issuedAt.isError && issuedAt.data === undefined && (
          <RetryRow description={getErrorMessage(issuedAt.error)} onPress={() => void issuedAt.refetch()} />
        )}
        {issuedAt.data === null && (
          <ValueRow
            icon={KeyRound}
            label="Create a key"
            description="The gateway needs one to connect."
            isDisabled={isDisabled}
            onPress={() => runAction('issue')}
          />
        )}
        {issuedAt.data && (
          <>
            <ValueRow
              icon={KeyRound}
              label="Replace the key"
              description={`Created ${formatDate(issuedAt.data, timezone)}`}
              isDisabled={isDisabled}
              onPress={() => setActionToConfirm('issue')}
            />
            <ValueRow
              icon={ShieldOff}
              label="Revoke the key"
              labelColor="criticalText"
              hasChevron={false}
              isDisabled={isDisabled}
              onPress={() => setActionToConfirm('revoke')}
            />
          </>
        )}
      </RowGroup>
      {actionToConfirm && (
        <ConfirmationSheet
          isOpen
          isDestructive
          {...CONFIRMATIONS[actionToConfirm]}
          isConfirmDisabled={!isOnline}
          onConfirm={() => runAction(actionToConfirm)}
          onCancel={() => setActionToConfirm(null)}
        />
      )}
      {actions.issue.data !== undefined && (
        <IssuedKeySheet gatewayKey={actions.issue.data} onClose={actions.issue.reset} />
      )}
    </>
  );
}
