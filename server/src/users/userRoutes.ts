import { acceptanceRoutes } from './acceptanceRoutes.js';
import { invitationRoutes } from './invitationRoutes.js';
import { organizationRoutes } from './organizationRoutes.js';
import { passwordRoutes } from './passwordRoutes.js';
import { siteUserRoutes } from './siteUserRoutes.js';

export const userRoutes = [
  ...siteUserRoutes,
  ...invitationRoutes,
  ...acceptanceRoutes,
  ...organizationRoutes,
  ...passwordRoutes,
];
