import merge from 'lodash/merge';

export default merge(
  {},
  require('./account.json'),
  require('./analytics.json'),
  require('./areas.json'),
  require('./common.json'),
  require('./currencies.json'),
  require('./dateRange.json'),
  require('./events.json'),
  require('./heatMap.json'),
  require('./recommendations.json'),
  require('./import.json'),
  require('./ingest.json'),
  require('./members.json'),
  require('./signIn.json'),
  require('./storeGroups.json'),
  require('./stores.json'),
  require('./storeSetup.json'),
  require('./transactions.json'),
  require('./upload.json'),
  require('./video.json'),
);
