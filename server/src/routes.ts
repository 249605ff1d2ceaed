import { alarmExportRoutes } from './alarms/alarmExportRoutes.js';
import { alarmRoutes } from './alarms/alarmRoutes.js';
import { alarmRuleRoutes } from './alarms/alarmRuleRoutes.js';
import { auditRoutes } from './audit/auditRoutes.js';
import { authRoutes } from './auth/authRoutes.js';
import { commandRoutes } from './commands/commandRoutes.js';
import { dashboardRoutes } from './dashboards/dashboardRoutes.js';
import { gatewayKeyRoutes } from './drivers/httpGateway/gatewayKeyRoutes.js';
import { gatewayRoutes } from './drivers/httpGateway/gatewayRoutes.js';
import { historyRoutes } from './history/historyRoutes.js';
import type { Route } from './http/defineRoute.js';
import { healthRoutes } from './instance/healthRoutes.js';
import { notificationRoutes } from './notifications/notificationRoutes.js';
import { plantEditRoutes } from './plant/plantEditRoutes.js';
import { plantReadRoutes } from './plant/plantReadRoutes.js';
import { userRoutes } from './users/userRoutes.js';

export const routes: readonly Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...plantReadRoutes,
  ...plantEditRoutes,
  ...dashboardRoutes,
  ...historyRoutes,
  ...gatewayKeyRoutes,
  ...gatewayRoutes,
  ...userRoutes,
  ...auditRoutes,
  ...alarmRoutes,
  ...alarmRuleRoutes,
  ...alarmExportRoutes,
  ...notificationRoutes,
  ...commandRoutes,
];
