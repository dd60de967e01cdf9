// The JSON columns of cameras and devices. An earlier release may have written them.
import { Capabilities, StoredDetection, StoredSettings } from '#protocol'

export const readSettings = (row) =>
  StoredSettings.parse(JSON.parse(row.settings))

export const readDetection = (row) =>
  StoredDetection.parse(JSON.parse(row.detection))

export function readReport(row) {
  const report = JSON.parse(row.report)
  return {
    ...report,
    capabilities: Capabilities.parse({ ...report.capabilities })
  }
}
