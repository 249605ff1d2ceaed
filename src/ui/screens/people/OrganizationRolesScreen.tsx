import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useAccounts } from '../../../app/people/peopleQueries';
import { ROLE_LABELS } from '../../../app/site/siteLabels';
import { isRefusalWithStatus } from '../../../protocol/apiErrors';
import type { Account } from '../../../protocol/generated';
import { PageFrame, RowGroup, ValueRow } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { OfflineBanner } from '../../connection/OfflineBanner';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountList } from './AccountList';

function formatRoleText({ organizationRole, email }: Account): string {
  return organizationRole ? `${ROLE_LABELS[organizationRole]} · ${email}` : email;
}

export function OrganizationRolesScreen({ navigation }: RootScreenProps<'OrganizationRoles'>): ReactElement {
  const { data, error, refetch } = useAccounts();
  return (
    <PageFrame
      title="Organisation roles"
      subtitle="Every account on this server"
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner updatedAtMs={null} />}
    >
      {data && !isRefusalWithStatus(error, 403) ? (
        <>
          <AccountList
            accounts={data}
            formatRoleText={formatRoleText}
            onPress={({ id }) => navigation.navigate('AccountEditor', { userId: id })}
          />
          <RowGroup note="To add someone, invite them from a site’s Users and roles.">
            <ValueRow
              icon={ScrollText}
              label="Organisation audit log"
              onPress={() => navigation.navigate('OrganizationAuditLog')}
            />
          </RowGroup>
        </>
      ) : (
        <LoadingState error={error} onRetry={() => void refetch()} height={56} />
      )}
    </PageFrame>
  );
}
