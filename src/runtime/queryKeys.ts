/** The first element of every query key. */
export const queryKeys = {
  account: 'account',
  plan: 'plan',
  profile: 'profile',
  matches: 'matches',
  workspace: 'workspace',
  changes: 'changes',
  tender: 'tender',
  statistics: 'statistics',
  archive: 'archive',
  explanation: 'explanation',
  preview: 'preview',
  cpvSearch: 'cpvSearch',
  permission: 'permission',
  pushRegistration: 'pushRegistration',
} as const;
