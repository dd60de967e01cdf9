// Writes each of Jest's results down for the queue.
const { appendFileSync } = require('node:fs')
const { relative } = require('node:path')

module.exports = class {
  onTestResult({ path, context }, { testResults, testExecError }) {
    const file = `${context.config.displayName.name} ${relative('.', path)}`
    const results = testResults.map(({ fullName, status }) => ({
      name: `${file} > ${fullName}`,
      outcome: ['passed', 'failed'].includes(status) ? status : 'skipped'
    }))
    if (testExecError) results.push({ name: file, outcome: 'failed' })
    for (const result of results)
      appendFileSync(process.env.TEST_RESULTS, `${JSON.stringify(result)}\n`)
  }
}
