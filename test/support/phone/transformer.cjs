const { createHash } = require('node:crypto');
const path = require('node:path');
const babelJest = require('babel-jest');

const TRANSFORMER_VERSIONS = ['babel-jest', 'babel-preset-expo', 'react-native-worklets'].map(
  (packageName) => require(`${packageName}/package.json`).version,
);

/**
 * babel-jest with a cheaper cache key for installed packages. Its own key loads the Babel config for each of
 * several thousand files and contains absolute paths, so no two checkouts could share the cache.
 */
exports.createTransformer = function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  const configKey = JSON.stringify([TRANSFORMER_VERSIONS, babelOptions]);

  function getCacheKey(source, filePath, options) {
    if (!filePath.includes('node_modules')) return transformer.getCacheKey(source, filePath, options);
    const relativePath = path.relative(options.config.rootDir, filePath);
    return createHash('sha1').update(configKey).update(relativePath).update(source).digest('hex');
  }

  return { ...transformer, getCacheKey };
};
