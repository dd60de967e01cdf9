import { DETECTION_OFF, canIgnoreZones, records } from '#protocol'
import { readDetection, readSettings } from '../cameras/stored.js'
import { guardInForce } from '../modes/queries.js'
import { homeKeyWithout, revokedSerials } from './keys.js'
import { selectDevices } from './queries.js'

const bindingOf = (row) => ({
  cameraId: row.cameraId,
  timeZone: row.timeZone,
  settings: readSettings(row),
  guard: row.guard,
  detection: {
    ...readDetection(row),
    ...(!records(row.guard) && DETECTION_OFF)
  }
})

/** Leaves out the zones to ignore, if this agent would watch them. */
export function stateForAgent(state, { firmwareVersion }) {
  if (!state.binding || canIgnoreZones(firmwareVersion)) return state
  const { detection } = state.binding
  const zones = detection.zones.filter((zone) => !zone.ignore)
  const binding = { ...state.binding, detection: { ...detection, zones } }
  return { ...state, binding }
}

/** Maps serials to the stored part of their AgentState, in a fixed number of queries. */
export async function loadStates(db, vault, serials) {
  const rows = await selectDevices(db)
    .select(['timeZone', 'settings', 'detection', guardInForce])
    .where('devices.serial', 'in', serials)
    .execute()
  const kept = await db
    .selectFrom('cameras')
    .select(['id', 'serial'])
    .where('serial', 'in', serials)
    .where('unboundAt', 'is not', null)
    .execute()
  const revoked = await revokedSerials(db)
  const homeKey = homeKeyWithout(vault, revoked)
  const stateOf = (row) => ({
    binding: row.cameraId && bindingOf(row),
    factoryReset: Boolean(row.factoryReset),
    keptCameraIds: kept
      .filter(({ serial }) => serial === row.serial)
      .map(({ id }) => id),
    homeKey
  })
  // A revoked camera's socket may stay open for a moment, and must not carry the next home key.
  return new Map(
    rows
      .filter(({ serial }) => !revoked.includes(serial))
      .map((row) => [row.serial, stateOf(row)])
  )
}
