// A Jest transformer for libraries, which need only their types, JSX and imports compiled.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { transformSync, version } = require('esbuild');

const OWN_SOURCE = readFileSync(require.resolve('./compileLibrary'), 'utf8');

module.exports = {
  getCacheKey: (source, path, { configString }) =>
    createHash('sha1')
      .update([OWN_SOURCE, version, configString, path, source].join())
      .digest('hex'),

  process: (source, path, { transformerConfig: { platform } }) =>
    transformSync(source, {
      sourcefile: path,
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      sourcemap: true,
    }),
};
