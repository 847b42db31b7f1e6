const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** Only Babel strips Flow types, hoists `jest.mock` and inlines Expo's build-time variables. */
const BABEL_ONLY_SYNTAX = /@flow|jest\.mock\(|process\.env\.EXPO_(?!OS)/;

const TOOL_VERSIONS = ['babel-jest', 'babel-preset-expo', 'esbuild', 'react-native-worklets'].map(
  (packageName) => require(`${packageName}/package.json`).version,
);

function transformWithEsbuild(source, filePath, platform) {
  return esbuild.transformSync(source, {
    loader: { '.ts': 'ts', '.tsx': 'tsx' }[path.extname(filePath)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    supported: { 'dynamic-import': false },
    // As in Babel, a class field without a value only declares a type.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/**
 * Transpiles installed packages. A screen test loads some 2,000 of their files, which takes Babel minutes on a
 * cold cache, so esbuild takes every file that does not need Babel.
 */
exports.createTransformer = function createTransformer(babelOptions) {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  const configKey = JSON.stringify([readFileSync(__filename, 'utf8'), TOOL_VERSIONS, babelOptions]);
  const configHash = createHash('sha1').update(configKey).digest();

  return {
    // babel-jest's own key loads the Babel config for each file.
    getCacheKey(source, filePath, { config }) {
      const relativePath = path.relative(config.rootDir, filePath);
      return createHash('sha1').update(configHash).update(relativePath).update(source).digest('hex');
    },
    process(source, filePath, options) {
      if (BABEL_ONLY_SYNTAX.test(source)) return babelTransformer.process(source, filePath, options);
      return { code: transformWithEsbuild(source, filePath, babelOptions.caller.platform).code };
    },
  };
};
