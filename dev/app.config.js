const { name, slug, version, scheme, platforms, userInterfaceStyle, web } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms,
  userInterfaceStyle,
  web: { ...web, favicon: require.resolve('../assets/favicon.png') },
};
