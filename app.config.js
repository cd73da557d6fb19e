// The build settings. Gradle and Xcode embed `extra` in the app, and Gradle also reads the Google Maps key.
const { INKROUTE_API_URL = '', INKROUTE_GOOGLE_MAPS_KEY = '' } = process.env;

module.exports = {
  name: 'Inkroute',
  slug: 'inkroute',
  platforms: ['ios', 'android'],
  android: { config: { googleMaps: { apiKey: INKROUTE_GOOGLE_MAPS_KEY } } },
  extra: { apiUrl: INKROUTE_API_URL, hasGoogleMapsKey: INKROUTE_GOOGLE_MAPS_KEY !== '' },
};
