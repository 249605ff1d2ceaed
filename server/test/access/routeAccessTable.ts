/**
 * `otherSection` holds all three roles in another section of the same site, and `otherSite` on another whole site.
 * Those who are refused come first, because a permitted request may delete its target.
 */
export const CALLER_NAMES = [
  'noSession',
  'otherSite',
  'otherSection',
  'operator',
  'manager',
  'administrator',
  'engineer',
  'gateway',
] as const;

/** Any 2xx. */
export const OK = 'ok';

export const ACCESS_RULES: { statuses: (number | typeof OK)[]; operationIds: string[] }[] = [
  {
    // Public
    statuses: [OK, OK, OK, OK, OK, OK, OK, OK],
    operationIds: [
      'getHealth',
      'signIn',
      'refreshSession',
      'previewInvitation',
      'acceptInvitation',
      'requestPasswordReset',
      'resetPassword',
    ],
  },
  {
    // Any session. Lists hold only what the caller may see.
    statuses: [401, OK, OK, OK, OK, OK, OK, 401],
    operationIds: [
      'signOut',
      'verifyPassword',
      'changePassword',
      'getCurrentUser',
      'acceptInvitationAsCurrentUser',
      'listSites',
      'listTimeZones',
      'listAlarms',
      'listTrends',
      'registerPhone',
      'unregisterPhone',
      'getNotificationSettings',
      'setQuietHours',
      'sendTestNotification',
      'filterNotifiedAlarms',
    ],
  },
  {
    // A device key
    statuses: [401, 401, 401, 401, 401, 401, 401, OK],
    operationIds: ['sendGatewayReadings', 'pollGatewayCommands', 'reportGatewayCommand'],
  },
  {
    // A whole-site engineer or manager anywhere
    statuses: [401, OK, 403, 403, OK, OK, OK, 401],
    operationIds: ['createSite'],
  },
  {
    // Any role anywhere on the site
    statuses: [401, 404, OK, OK, OK, OK, OK, 401],
    operationIds: [
      'getSite',
      'getSiteTree',
      'getTreeChanges',
      'listSections',
      'getDashboard',
      'getAlarmSettings',
    ],
  },
  {
    // Any role in the section
    statuses: [401, 404, 404, OK, OK, OK, OK, 401],
    operationIds: [
      'getDevice',
      'listTags',
      'getTag',
      'addToWatchlist',
      'removeFromWatchlist',
      'listReadings',
      'previewThresholds',
      'getCommunicationRule',
      'getNotifyPref',
      'setNotifyPref',
      'getCommand',
    ],
  },
  {
    // Operator or engineer in the section
    statuses: [401, 404, 404, OK, 403, 403, OK, 401],
    operationIds: ['acknowledgeAlarm', 'acknowledgeAlarms', 'shelveAlarm', 'unshelveAlarm', 'sendCommand'],
  },
  {
    // Engineer in the section. Some also need the whole site.
    statuses: [401, 404, 404, 403, 403, 403, OK, 401],
    operationIds: [
      'updateSection',
      'deleteSection',
      'moveSection',
      'createDevice',
      'updateDevice',
      'deleteDevice',
      'moveDevice',
      'createTag',
      'updateTag',
      'deleteTag',
      'moveTag',
      'testConnection',
      'testRead',
      'importTags',
      'getDeviceKey',
      'issueDeviceKey',
      'revokeDeviceKey',
      'setThresholds',
      'setCommunicationRule',
      'updateWidget',
      'deleteWidget',
      'moveWidget',
    ],
  },
  {
    // Engineer in the section. The sample device cannot be browsed, which only an engineer learns.
    statuses: [401, 404, 404, 403, 403, 403, 409, 401],
    operationIds: ['browseNodes'],
  },
  {
    // Engineer on the whole site
    statuses: [401, 404, 403, 403, 403, 403, OK, 401],
    operationIds: [
      'updateSite',
      'deleteSite',
      'createSection',
      'createWidget',
      'buildDashboard',
      'setAlarmSettings',
    ],
  },
  {
    // Engineer or manager in the section
    statuses: [401, 404, 404, 403, OK, OK, OK, 401],
    operationIds: ['getReport', 'exportReadings', 'exportTags'],
  },
  {
    // Engineer or manager anywhere on the site, for their own sections
    statuses: [401, 404, OK, 403, OK, OK, OK, 401],
    operationIds: ['listAuditEntries', 'exportAuditEntries', 'exportAlarms'],
  },
  {
    // Manager anywhere on the site, for their own sections
    statuses: [401, 404, OK, 403, OK, OK, 403, 401],
    operationIds: ['listSiteUsers', 'listInvitations'],
  },
  {
    // Manager in the section that the request names
    statuses: [401, 404, 403, 403, OK, OK, 403, 401],
    operationIds: ['updateUserGrants', 'createInvitation'],
  },
  {
    // Manager in the section of the user or the invitation
    statuses: [401, 404, 404, 403, OK, OK, 403, 401],
    operationIds: ['removeSiteUser', 'resendInvitation', 'revokeInvitation'],
  },
  {
    // Administrator
    statuses: [401, 403, 403, 403, 403, OK, 403, 401],
    operationIds: [
      'listAccounts',
      'updateOrganizationRole',
      'deleteAccount',
      'listOrganizationAuditEntries',
      'exportOrganizationAuditEntries',
    ],
  },
];
