import Building from 'lucide-react-native/icons/building';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useConnection, useCurrentUser, useSite, useSiteTree } from '../../../app';
import { formatGrants } from '../../../app/people/grantScopes';
import { useSitePeople } from '../../../app/people/peopleQueries';
import { ROLE_LABELS } from '../../../app/site/siteLabels';
import type { SiteUser } from '../../../protocol/generated';
import { PageFrame, RaisedButton, RowGroup, ValueRow } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { NotPermittedView } from '../../connection/NotPermittedView';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountList } from './AccountList';
import { InvitationRow } from './InvitationRow';

export function UsersScreen({ navigation }: RootScreenProps<'Users'>): ReactElement {
  const { id: siteId, name, anySectionPermissions } = useSite();
  const sections = useSiteTree().tree?.sections ?? [];
  const { organizationRole } = useCurrentUser();
  const { isOnline } = useConnection();
  const { data, error, refetch } = useSitePeople(siteId);
  const frameProps = {
    title: 'Users and roles',
    subtitle: name,
    onBack: () => navigation.goBack(),
    banner: <OfflineBanner />,
  };

  if (!anySectionPermissions.canManageUsers) {
    return (
      <PageFrame {...frameProps}>
        <NotPermittedView />
      </PageFrame>
    );
  }
  if (!data) {
    return (
      <PageFrame {...frameProps}>
        <LoadingState error={error} onRetry={() => void refetch()} height={56} />
      </PageFrame>
    );
  }

  const formatRoleText = (user: SiteUser): string =>
    [
      user.organizationRole === 'administrator' && ROLE_LABELS.administrator,
      formatGrants(user.grants, sections),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <PageFrame
      {...frameProps}
      footer={
        <RaisedButton
          icon={UserPlus}
          label="Invite someone"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('InviteUser', { siteId })}
        />
      }
    >
      <AccountList
        accounts={data.users}
        formatRoleText={formatRoleText}
        onPress={({ id }) => navigation.navigate('UserEditor', { siteId, userId: id })}
      />
      {data.invitations.length > 0 && (
        <RowGroup title={`Invited · ${data.invitations.length}`}>
          {data.invitations.map((invitation) => (
            <InvitationRow
              key={invitation.id}
              invitation={invitation}
              rolesText={formatGrants(invitation.grants, sections)}
            />
          ))}
        </RowGroup>
      )}
      {organizationRole === 'administrator' && (
        <RowGroup title="Organisation">
          <ValueRow
            icon={Building}
            label="Organisation roles"
            description="Who can create sites, and who administers"
            onPress={() => navigation.navigate('OrganizationRoles')}
          />
        </RowGroup>
      )}
    </PageFrame>
  );
}
