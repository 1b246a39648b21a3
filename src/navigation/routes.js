export const ROUTES = {
  // Signed out
  signIn: 'SignIn',
  createOrganisation: 'CreateOrganisation',
  redeemInvitation: 'RedeemInvitation',
  forgotPassword: 'ForgotPassword',

  // Tabs
  stores: 'Stores',
  analytics: 'Analytics',
  events: 'Events',
  tips: 'Tips',
  manage: 'Manage',
  account: 'Account',

  // Stores tab
  storeList: 'StoreList',
  storeSetup: 'StoreSetup',
  storeDashboard: 'StoreDashboard',
  heatMap: 'HeatMap',
  areaEditor: 'AreaEditor',
  transactions: 'Transactions',
  video: 'Video',

  // Manage tab
  import: 'Import',
  members: 'Members',
  storeGroups: 'StoreGroups',
  rules: 'Rules',
  apiKeys: 'ApiKeys',
  dataHealth: 'DataHealth',
};
