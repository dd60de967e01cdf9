// A Jest transformer for libraries that need no Babel plugin. It is far quicker than Babel.
const { createHash } = require('node:crypto')
const { readFileSync } = require('node:fs')
const { buildSync, transformSync } = require('esbuild')
const { dependencies } = require('./package.json')

const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  supported: { 'dynamic-import': false }
}

const hash = (text) => createHash('sha1').update(text).digest('hex')
const VERSION = hash(
  readFileSync(__filename) +
    readFileSync(require.resolve('../package-lock.json'))
)

const transform = (source, path) =>
  transformSync(source, {
    ...OPTIONS,
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx'
  }).code

/** A library as one module. What the app imports too stays outside, so that it is shared and can be mocked. */
const bundle = (path, platform) =>
  buildSync({
    ...OPTIONS,
    entryPoints: [path],
    bundle: true,
    write: false,
    logLevel: 'error',
    external: [
      ...Object.keys(dependencies),
      '@react-navigation/*',
      'pretender'
    ],
    loader: { '.js': 'jsx', '.png': 'empty' },
    // Files are chosen as Jest would choose them.
    platform: 'node',
    mainFields: ['main'],
    conditions: ['react-native'],
    resolveExtensions: [`.${platform}`, '.native', ''].flatMap((variant) =>
      ['.js', '.jsx', '.ts', '.tsx', '.json'].map((type) => variant + type)
    )
  }).outputFiles[0].text

module.exports.createTransformer = ({ bundleFor } = {}) => ({
  getCacheKey: (source, path) => hash(VERSION + bundleFor + path + source),
  process: (source, path) => ({
    code: bundleFor ? bundle(path, bundleFor) : transform(source, path)
  })
})
