import { deviceRoutes } from './deviceRoutes.js';
import { inspectionRoutes } from './inspectionRoutes.js';
import { positionRoutes } from './positionRoutes.js';
import { sectionRoutes } from './sectionRoutes.js';
import { siteRoutes } from './siteRoutes.js';
import { tagListRoutes } from './tagLists/tagListRoutes.js';
import { tagRoutes } from './tagRoutes.js';
import { timeZoneRoutes } from './timeZoneRoutes.js';

export const plantEditRoutes = [
  ...siteRoutes,
  ...sectionRoutes,
  ...deviceRoutes,
  ...tagRoutes,
  ...positionRoutes,
  ...inspectionRoutes,
  ...timeZoneRoutes,
  ...tagListRoutes,
];
