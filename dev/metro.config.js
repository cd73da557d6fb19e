// The app's Metro configuration, plus the browser preview.
const config = require('../metro.config');
const { handlePrintRequest } = require('./browser/printMiddleware');

// The browser preview is the same code on react-native-web. This is the only alias in the project.
config.resolver.platforms = [...config.resolver.platforms, 'web'];
config.resolver.resolveRequest = (context, moduleName, platform) => {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false, mainFields: ['browser', 'module', 'main'] },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
};

config.server.enhanceMiddleware = metroMiddleware => (request, response, next) =>
  handlePrintRequest(request, response, error =>
    error ? next(error) : metroMiddleware(request, response, next),
  );

module.exports = config;
