// Other paths stay in the browser, such as the link that the phone app gives out for importing crew.
const LINK_PATH_PREFIXES = ['/join/', '/share/', '/planner/', '/notifications'];

function isHttpsUrl(url) {
  return url?.startsWith('https://') ?? false;
}

function requireHttpsUrl(variableName, url) {
  if (!isHttpsUrl(url)) throw new Error(`${variableName} must be an https:// URL, got ${url}`);
}

function addVerifiedLinks(config, host) {
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** Adds the settings of one deployment to config, which is the content of app.json. */
module.exports = function getAppConfig({ config }) {
  const webAppUrl = process.env.WEB_APP_URL;
  // Without this check, a release would build and then send its requests to localhost.
  if (process.env.EAS_BUILD) {
    requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
    requireHttpsUrl('WEB_APP_URL', webAppUrl);
  }
  return isHttpsUrl(webAppUrl) ? addVerifiedLinks(config, new URL(webAppUrl).hostname) : config;
};
