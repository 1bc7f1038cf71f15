const withWebBase = require('@halbeej/mobile/app.config');
const { expo } = require('@halbeej/mobile/app.json');

// The app's settings, with its pictures found from this folder.
const app = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../mobile/assets/'));

module.exports = withWebBase({
  config: { ...app, experiments: { ...app.experiments, typedRoutes: false } },
});
