import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useSite } from '../../app';
import { formatTimeZoneName } from '../../app/formatting';
import { BottomSheet, RowGroup, ValueRow } from '../components';
import { useRootNavigation } from './routes';

interface SiteMenuSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

export function SiteMenuSheet({ isOpen, onClose }: SiteMenuSheetProps): ReactElement {
  const { id: siteId, name, timezone, permissions, anySectionPermissions } = useSite();
  const navigation = useRootNavigation();
  const openRoute = (routeName: 'SiteEditor' | 'Users' | 'AuditLog'): void => {
    onClose();
    navigation.navigate(routeName, { siteId });
  };
  const switchSite = (): void => {
    onClose();
    navigation.popTo('SitePicker');
  };
  return (
    <BottomSheet isOpen={isOpen} title={name} subtitle={formatTimeZoneName(timezone)} onClose={onClose}>
      <RowGroup isInset>
        <ValueRow icon={ArrowLeftRight} label="Switch site" onPress={switchSite} />
        {permissions.canConfigure && (
          <ValueRow icon={SlidersHorizontal} label="Site settings" onPress={() => openRoute('SiteEditor')} />
        )}
        {anySectionPermissions.canManageUsers && (
          <ValueRow icon={Users} label="Users and roles" onPress={() => openRoute('Users')} />
        )}
        {anySectionPermissions.canReport && (
          <ValueRow icon={ScrollText} label="Audit log" onPress={() => openRoute('AuditLog')} />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
