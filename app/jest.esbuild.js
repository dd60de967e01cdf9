// A Jest transformer for libraries that need no Babel plugin. It is far quicker than Babel.
const { createHash } = require('node:crypto')
const { transformSync, version } = require('esbuild')

const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  supported: { 'dynamic-import': false }
}

module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(version + JSON.stringify(OPTIONS) + path + source)
      .digest('hex'),
  process(source, path) {
    const loader = /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx'
    return { code: transformSync(source, { ...OPTIONS, loader }).code }
  }
}
