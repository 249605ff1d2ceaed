import { deviceRoutes } from './deviceRoutes.js';
import { positionRoutes } from './positionRoutes.js';
import { sectionRoutes } from './sectionRoutes.js';
import { siteRoutes } from './siteRoutes.js';
import { tagListRoutes } from './tagLists/tagListRoutes.js';
import { tagRoutes } from './tagRoutes.js';

export const plantEditRoutes = [
  ...siteRoutes,
  ...sectionRoutes,
  ...deviceRoutes,
  ...tagRoutes,
  ...positionRoutes,
  ...tagListRoutes,
];
