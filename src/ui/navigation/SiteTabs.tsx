import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useSite } from '../../app';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { PlantScreen } from '../screens/plant/PlantScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { WatchlistScreen } from '../screens/watchlist/WatchlistScreen';
import type { SiteTabParamList } from './routes';
import { SiteTabBar } from './SiteTabBar';

const Tabs = createMaterialTopTabNavigator<SiteTabParamList>();

/** For tabs whose rows or charts need the horizontal gesture. */
const SWIPE_DISABLED = { swipeEnabled: false };

export function SiteTabs(): ReactElement {
  const site = useSite();
  return (
    <Tabs.Navigator
      key={site.id}
      screenOptions={{ lazy: true }}
      tabBar={(props) => <SiteTabBar {...props} />}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Alarms" component={AlarmsScreen} options={SWIPE_DISABLED} />
      <Tabs.Screen name="Plant" component={PlantScreen} />
      <Tabs.Screen name="Watchlist" component={WatchlistScreen} />
      {site.anySectionPermissions.canReport && (
        <Tabs.Screen name="Reports" component={ReportsScreen} options={SWIPE_DISABLED} />
      )}
    </Tabs.Navigator>
  );
}
