// The server keeps the web app under /app, clear of the API's routes. Expo would apply a fixed
// base URL to the phone builds too, so only the web export sets one.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
