import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type SiteTabParamList = {
  Dashboard: undefined;
  Alarms: undefined;
  Plant: { deviceId: string } | undefined;
  Watchlist: undefined;
  Reports: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  AcceptInvitation: { code?: string; serverAddress?: string } | undefined;
  PasswordReset: { code?: string } | undefined;
  ChangePassword: undefined;
  SitePicker: undefined;
  Site: { siteId: string } & Partial<NavigatorScreenParams<SiteTabParamList>>;
  SiteEditor: { siteId?: string } | undefined;
  SectionEditor: { siteId: string; sectionId?: string; isDeviceNext?: boolean };
  DeviceDetail: { siteId: string; deviceId: string };
  DeviceEditor: { siteId: string; sectionId: string; deviceId?: string };
  TagEditor: { siteId: string; deviceId: string; tagId?: string };
  TagImport: { siteId: string; deviceId: string };
  NodeBrowser: { siteId: string; deviceId: string };
  TagDetail: { siteId: string; tagId: string };
  ThresholdEditor: { siteId: string; tagId: string };
  CommunicationRule: { siteId: string; deviceId: string };
  AlarmSettings: { siteId: string };
  DashboardEditor: { siteId: string };
  WidgetEditor: { siteId: string; type: 'kpi' | 'lamp' | 'sparkline' | 'flow'; widgetId?: string };
  Users: { siteId: string };
  InviteUser: { siteId: string };
  UserEditor: { siteId: string; userId: string };
  OrganizationRoles: undefined;
  AccountEditor: { userId: string };
  AuditLog: { siteId: string };
  OrganizationAuditLog: undefined;
  Settings: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type SiteTabScreenProps<RouteName extends keyof SiteTabParamList> = CompositeScreenProps<
  MaterialTopTabScreenProps<SiteTabParamList, RouteName>,
  RootScreenProps<'Site'>
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
