const axios = require('axios');

/**
 * Returns an axios instance for scripts and browser tests. Its methods resolve with the
 * response body, and reject with an error that has the response's `status` and `body`.
 */
function createHttpClient(apiUrl, token) {
  const client = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  client.interceptors.response.use(
    response => response.data,
    ({ config, message, response }) => {
      const route = `${config.method.toUpperCase()} ${config.url}`;
      const reason = response
        ? `${response.status} ${JSON.stringify(response.data)}`
        : message;
      throw Object.assign(new Error(`${route} failed: ${reason}`), {
        status: response?.status,
        body: response?.data,
      });
    },
  );
  return client;
}

module.exports = { createHttpClient };
