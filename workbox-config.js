module.exports = {
  globDirectory: 'dist/web',
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // The default ignores assets/node_modules, where Expo exports the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // These names hold a content hash, so the HTTP cache's copy is always valid.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  navigateFallback: '/index.html',
  swDest: 'dist/web/sw.js',
  sourcemap: false,
  clientsClaim: true,
  // An update waits until every tab has closed, so a running app keeps its own version's files.
  skipWaiting: false,
};
