import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Returns the API client. It has one function per operation, named by its `operationId`,
 * which takes the path, query and body fields as one object.
 */
export function createApiClient(baseURL) {
  let token = null;
  let language = 'en';
  const getHeaders = () => ({
    'Accept-Language': language,
    ...(token && { Authorization: `Bearer ${token}` }),
  });
  const http = createHttpClient(baseURL, getHeaders);

  return {
    baseURL,
    getHeaders,
    getFileUrl: (fileId, fileName) =>
      [baseURL, 'files', fileId, fileName].filter(Boolean).join('/'),
    setToken(newToken) {
      token = newToken;
    },
    setLanguage(newLanguage) {
      language = newLanguage;
    },

    // Accounts

    /** @returns {Promise<Schemas['OrganisationLookup']>} */
    lookUpOrganisation: body => http.post('/auth/lookup', body),
    /** @returns {Promise<Schemas['Session']>} */
    createOrganisation: body => http.post('/orgs', body),
    /** @returns {Promise<Schemas['Session']>} */
    signIn: body => http.post('/auth/login', body),
    signOut: () => http.post('/auth/logout'),
    /** @returns {Promise<Schemas['Account']>} */
    getAccount: () => http.get('/me'),
    /** @returns {Promise<Schemas['Session']>} */
    redeemInvitation: body => http.post('/auth/redeem', body),
    requestPasswordReset: body => http.post('/auth/forgot-password', body),
    /** @returns {Promise<Schemas['Session']>} */
    resetPassword: body => http.post('/auth/reset-password', body),
    changePassword: body => http.put('/me/password', body),
    deleteAccount: body => http.post('/me/deletion', body),
    deleteOrganisation: body => http.post('/me/organisation/deletion', body),

    // Members

    /** @returns {Promise<{items: Schemas['Member'][]}>} */
    listMembers: () => http.get('/members'),
    /** @returns {Promise<Schemas['Member']>} */
    inviteMember: body => http.post('/members', body),
    /** @returns {Promise<Schemas['Member']>} */
    updateMember: ({ id, ...body }) => http.put(`/members/${id}`, body),
    removeMember: ({ id }) => http.delete(`/members/${id}`),
    resendInvitation: ({ id }) => http.post(`/members/${id}/invitation`),

    // Stores

    /** @returns {Promise<{items: Schemas['Store'][]}>} */
    getStoreDirectory: () => http.get('/store-directory'),
    /** @returns {Promise<Schemas['Store']>} */
    getStore: ({ id }) => http.get(`/stores/${id}`),
    /** @returns {Promise<Schemas['Store']>} */
    createStore: body => http.post('/stores', body),
    /** @returns {Promise<Schemas['Store']>} */
    updateStore: ({ id, ...body }) => http.put(`/stores/${id}`, body),
    deleteStore: ({ id }) => http.delete(`/stores/${id}`),

    // Store groups

    /** @returns {Promise<{items: Schemas['StoreGroup'][]}>} */
    listStoreGroups: () => http.get('/store-groups'),
    /** @returns {Promise<Schemas['StoreGroup']>} */
    createStoreGroup: body => http.post('/store-groups', body),
    /** @returns {Promise<Schemas['StoreGroup']>} */
    updateStoreGroup: ({ id, ...body }) =>
      http.put(`/store-groups/${id}`, body),
    deleteStoreGroup: ({ id }) => http.delete(`/store-groups/${id}`),

    // Areas

    /** @returns {Promise<{items: Schemas['Area'][]}>} */
    listAreas: ({ id }) => http.get(`/stores/${id}/areas`),
    /** @returns {Promise<Schemas['AreaList']>} */
    applyAreaChanges: ({ id, ...body }) =>
      http.post(`/stores/${id}/area-changes`, body),
    /** @returns {Promise<Schemas['HeatMap']>} */
    getHeatMap: ({ id, ...params }) =>
      http.get(`/stores/${id}/heat-map`, params),

    // Metrics

    /** @returns {Promise<Schemas['StoreList']>} */
    listStores: params => http.get('/stores', params),
    /** @returns {Promise<Schemas['Dashboard']>} */
    getDashboard: ({ id, ...params }) =>
      http.get(`/stores/${id}/dashboard`, params),
    /** @returns {Promise<Schemas['Trend']>} */
    getMetrics: params => http.get('/metrics', params),
    listIncompleteDays: params => http.get('/incomplete-days', params),

    // Ranking, peak hours and forecast

    /** @returns {Promise<Schemas['Ranking']>} */
    getRanking: params => http.get('/ranking', params),
    /** @returns {Promise<Schemas['PeakHours']>} */
    getPeakHours: params => http.get('/peak-hours', params),
    /** @returns {Promise<Schemas['Forecast']>} */
    getForecast: params => http.get('/forecast', params),

    // Imports

    /** @returns {Promise<{items: Schemas['ImportJob'][], nextCursor?: string}>} */
    listImports: query => http.get('/imports', query),
    /** @returns {Promise<Schemas['ImportJob']>} */
    getImport: ({ id }) => http.get(`/imports/${id}`),
    /**
     * `json` is a serialised `Schemas['ImportInput']`.
     * @returns {Promise<Schemas['ImportJob']>}
     */
    createImport: ({ json, idempotencyKey }) =>
      http.postSerialized('/imports', json, { idempotencyKey, isUpload: true }),
    /** @returns {Promise<{traffic: Schemas['RecordSummary'], pos: Schemas['RecordSummary']}>} */
    getRecordSummary: ({ id, ...query }) =>
      http.get(`/stores/${id}/records`, query),

    // API keys and data health

    /** @returns {Promise<{items: Schemas['ApiKey'][]}>} */
    listApiKeys: () => http.get('/api-keys'),
    /** @returns {Promise<Schemas['ApiKey']>} */
    createApiKey: body => http.post('/api-keys', body),
    revokeApiKey: ({ id }) => http.delete(`/api-keys/${id}`),
    /** @returns {Promise<{items: Schemas['StoreHealth'][]}>} */
    listDataHealth: () => http.get('/data-health'),
    deleteRecords: ({ id, ...params }) =>
      http.delete(`/stores/${id}/records`, params),

    // Transactions

    /** @returns {Promise<{items: Schemas['Transaction'][], nextCursor?: string}>} */
    listTransactions: query => http.get('/transactions', query),
    /** @returns {Promise<Schemas['TransactionSummary']>} */
    getTransactionSummary: query => http.get('/transactions/summary', query),

    // Files and clips

    /** @returns {Promise<Schemas['ClipIndex']>} */
    getClipIndex: ({ storeId }) => http.get(`/stores/${storeId}/clip-index`),
    /** @returns {Promise<{items: Schemas['MediaClip'][]}>} */
    listClips: ({ storeId, ...query }) =>
      http.get(`/stores/${storeId}/clips`, query),
    /** @returns {Promise<Schemas['MediaClip']>} */
    createClip: ({ storeId, ...body }) =>
      http.post(`/stores/${storeId}/clips`, body),
    /** @returns {Promise<Schemas['MediaClip']>} */
    updateClip: ({ id, ...body }) => http.put(`/clips/${id}`, body),
    deleteClip: ({ id }) => http.delete(`/clips/${id}`),

    // Events

    /** @returns {Promise<{items: Schemas['Event'][]}>} */
    listEvents: () => http.get('/events'),
    /** @returns {Promise<Schemas['Event']>} */
    createEvent: body => http.post('/events', body),
    /** @returns {Promise<Schemas['Event']>} */
    updateEvent: ({ id, ...body }) => http.put(`/events/${id}`, body),
    deleteEvent: ({ id }) => http.delete(`/events/${id}`),
    /** @returns {Promise<Schemas['EventEffect']>} */
    getEventEffect: ({ id, ...params }) =>
      http.get(`/events/${id}/effect`, params),
    /** @returns {Promise<Schemas['ControlEffect']>} */
    getControlEffect: ({ id, ...params }) =>
      http.get(`/events/${id}/control-effect`, params),
    /** @returns {Promise<{items: Schemas['EventLift'][]}>} */
    listEventLifts: params => http.get('/event-lifts', params),
    /** @returns {Promise<{items: Schemas['EventMarker'][]}>} */
    listEventMarkers: params => http.get('/event-markers', params),

    // Recommendations

    /** @returns {Promise<Schemas['RecommendationList']>} */
    listRecommendations: params => http.get('/recommendations', params),
    /** @returns {Promise<{items: Schemas['Rule'][]}>} */
    listRules: () => http.get('/rules'),
    /** @returns {Promise<Schemas['Rule']>} */
    createRule: body => http.post('/rules', body),
    /** @returns {Promise<Schemas['Rule']>} */
    updateRule: ({ id, ...body }) => http.put(`/rules/${id}`, body),
  };
}
