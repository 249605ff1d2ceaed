import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useConnection, useServerTime, useServices, useSite } from '../../../app';
import { formatDateTime } from '../../../app/formatting';
import { reloadPeopleAfter } from '../../../app/people/peopleQueries';
import { getErrorMessage } from '../../../protocol/apiErrors';
import { resendInvitation, revokeInvitation, type Invitation } from '../../../protocol/generated';
import {
  AppText,
  Badge,
  BottomSheet,
  ErrorText,
  Fieldset,
  RaisedButton,
  RowGroup,
  showToast,
  useDisclosure,
  ValueRow,
} from '../../components';

interface InvitationRowProps {
  readonly invitation: Invitation;
  readonly rolesText: string;
}

const ACTIONS = {
  resend: { sendRequest: resendInvitation, confirmation: 'Invitation sent again' },
  revoke: { sendRequest: revokeInvitation, confirmation: 'Invitation revoked' },
} as const;

export function InvitationRow({ invitation, rolesText }: InvitationRowProps): ReactElement {
  const services = useServices();
  const { timezone } = useSite();
  const { isOnline } = useConnection();
  const nowMs = useServerTime(60_000);
  const sheet = useDisclosure();
  const mutation = useMutation({
    mutationFn: (action: keyof typeof ACTIONS) =>
      reloadPeopleAfter<unknown>(
        services,
        ACTIONS[action].sendRequest({ client: services.apiClient, path: { invitationId: invitation.id } }),
      ),
    onSuccess(_response, action) {
      sheet.close();
      showToast(ACTIONS[action].confirmation);
    },
  });
  const pendingAction = mutation.isPending ? mutation.variables : undefined;
  const isExpired = Date.parse(invitation.expiresAt) <= nowMs;

  const footer = (
    <Fieldset isDisabled={!isOnline || mutation.isPending}>
      {mutation.error && <ErrorText hasIcon message={getErrorMessage(mutation.error)} />}
      <RaisedButton
        label="Resend invitation"
        isBusy={pendingAction === 'resend'}
        onPress={() => mutation.mutate('resend')}
      />
      <RaisedButton
        label="Revoke invitation"
        variant="destructive"
        isBusy={pendingAction === 'revoke'}
        onPress={() => mutation.mutate('revoke')}
      />
    </Fieldset>
  );
  return (
    <>
      <ValueRow
        icon={Mail}
        label={invitation.email}
        description={rolesText}
        trailing={isExpired && <Badge label="Expired" />}
        onPress={sheet.open}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        title={invitation.email}
        subtitle={rolesText}
        footer={footer}
        onClose={sheet.close}
      >
        <RowGroup isInset>
          <ValueRow label="Invited by" value={invitation.invitedByName} />
          <ValueRow label="Sent" hasWideValue value={formatDateTime(invitation.sentAt, timezone, nowMs)} />
          <ValueRow
            label={isExpired ? 'Expired' : 'Expires'}
            hasWideValue
            value={formatDateTime(invitation.expiresAt, timezone, nowMs)}
          />
        </RowGroup>
        <AppText variant="caption">Resending or revoking stops the earlier code from working.</AppText>
      </BottomSheet>
    </>
  );
}
