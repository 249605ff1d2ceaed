import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices, useSessionState } from '../../app';
import { DashboardEditorScreen } from '../editors/dashboard/DashboardEditorScreen';
import { DeviceEditorScreen } from '../editors/plant/DeviceEditorScreen';
import { SectionEditorScreen } from '../editors/plant/SectionEditorScreen';
import { SiteEditorScreen } from '../editors/plant/SiteEditorScreen';
import { TagEditorScreen } from '../editors/plant/TagEditorScreen';
import { AlarmSettingsScreen } from '../editors/thresholds/AlarmSettingsScreen';
import { CommunicationRuleScreen } from '../editors/thresholds/CommunicationRuleScreen';
import { ThresholdEditorScreen } from '../editors/thresholds/ThresholdEditorScreen';
import { WidgetEditorScreen } from '../editors/widget/WidgetEditorScreen';
import { NotificationHost } from '../notifications/NotificationHost';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { DeviceDetailScreen } from '../screens/device/DeviceDetailScreen';
import { NodeBrowserScreen } from '../screens/device/NodeBrowserScreen';
import { AcceptInvitationScreen } from '../screens/account/AcceptInvitationScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { PasswordResetScreen } from '../screens/account/PasswordResetScreen';
import { AuditLogScreen, OrganizationAuditLogScreen } from '../screens/audit/AuditLogScreens';
import { AccountEditorScreen } from '../screens/people/AccountEditorScreen';
import { InviteUserScreen } from '../screens/people/InviteUserScreen';
import { OrganizationRolesScreen } from '../screens/people/OrganizationRolesScreen';
import { UserEditorScreen } from '../screens/people/UserEditorScreen';
import { UsersScreen } from '../screens/people/UsersScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SitePickerScreen } from '../screens/sitePicker/SitePickerScreen';
import { TagDetailScreen } from '../screens/tagDetail/TagDetailScreen';
import { TagImportScreen } from '../screens/tagImport/TagImportScreen';
import { navigationTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { renderScreenLayout } from './SiteBoundary';
import { SiteTabs } from './SiteTabs';
import { useAppLinks } from './useAppLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 the back swipe starts anywhere by default, where it competes with a chart's cursor. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="SitePicker" component={SitePickerScreen} />
        <Stack.Screen name="Site" component={SiteTabs} />
        <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
        <Stack.Screen name="SectionEditor" component={SectionEditorScreen} />
        <Stack.Screen name="DeviceEditor" component={DeviceEditorScreen} />
        <Stack.Screen name="TagEditor" component={TagEditorScreen} />
        <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
        <Stack.Screen name="NodeBrowser" component={NodeBrowserScreen} />
        <Stack.Screen name="TagImport" component={TagImportScreen} />
        <Stack.Screen name="ThresholdEditor" component={ThresholdEditorScreen} />
        <Stack.Screen name="CommunicationRule" component={CommunicationRuleScreen} />
        <Stack.Screen name="AlarmSettings" component={AlarmSettingsScreen} />
        <Stack.Screen name="DashboardEditor" component={DashboardEditorScreen} />
        <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
        <Stack.Screen name="TagDetail" component={TagDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Users" component={UsersScreen} />
        <Stack.Screen name="InviteUser" component={InviteUserScreen} />
        <Stack.Screen name="UserEditor" component={UserEditorScreen} />
        <Stack.Screen name="OrganizationRoles" component={OrganizationRolesScreen} />
        <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="OrganizationAuditLog" component={OrganizationAuditLogScreen} />
        <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      </Stack.Navigator>
      <NotificationHost />
    </>
  );
}

export function RootNavigator({ onReady }: { readonly onReady?: () => void }): ReactElement {
  const { routeMemory } = useServices();
  const userId = useSessionState((state) => state.user?.id);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  useAppLinks(navigationRef);
  return (
    // The key discards every screen when the user changes, without asking any of them for confirmation.
    <NavigationContainer
      key={userId}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={userId === undefined ? undefined : routeMemory.getState(userId)}
      onStateChange={(state) => {
        if (userId !== undefined && state) routeMemory.saveState(userId, state);
      }}
      onReady={onReady}
    >
      {userId === undefined ? <SignedOutStack /> : <SignedInStack />}
    </NavigationContainer>
  );
}
