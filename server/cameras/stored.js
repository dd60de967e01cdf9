// The JSON columns of cameras and devices. An earlier release may have written them.
import { Capabilities, StoredDetection, StoredSettings } from '#protocol'
import { memoize } from '../memoize.js'

const reader = (schema) => memoize((json) => schema.parse(JSON.parse(json)))
const parseSettings = reader(StoredSettings)
const parseDetection = reader(StoredDetection)

export const readSettings = (row) => ({ ...parseSettings(row.settings) })
export const readDetection = (row) => ({ ...parseDetection(row.detection) })

export function readReport(row) {
  const report = JSON.parse(row.report)
  return {
    ...report,
    capabilities: Capabilities.parse({ ...report.capabilities })
  }
}
