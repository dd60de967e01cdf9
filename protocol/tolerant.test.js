import assert from 'node:assert/strict'
import { test } from 'node:test'
import { z } from 'zod'
import {
  AgentState,
  DEFAULT_DETECTION,
  DEFAULT_SETTINGS,
  StoredDetection,
  StoredSettings,
  tolerant
} from './index.js'

test('unknown fields and values, longer lists and missing nulls are read', () => {
  const Item = z.strictObject({
    kind: z.enum(['known']),
    note: z.string().nullable(),
    role: z.enum(['family']).default('family')
  })
  const sent = [{ kind: 'newer', extra: 1, role: 'guest' }, { kind: 'known' }]
  assert.deepEqual(tolerant(Item.array().max(1)).parse(sent), [
    { kind: 'unknown', note: null, role: 'unknown' },
    { kind: 'known', note: null, role: 'family' }
  ])
})

test('what is not the expected thing at all still fails', () => {
  const Info = tolerant(z.object({ name: z.literal('smartcam'), n: z.int() }))
  for (const sent of [{ name: 'router', n: 1 }, { name: 'smartcam' }, '<html>'])
    assert.equal(Info.safeParse(sent).success, false)
})

test('stored settings and rules fall back to their defaults field by field', () => {
  assert.deepEqual(StoredSettings.parse({ rotation: 90, volume: 5, zoom: 2 }), {
    ...DEFAULT_SETTINGS,
    volume: 5
  })
  const zones = Array(6).fill({ x: 0, y: 0, w: 0.5, h: 0.5 })
  assert.deepEqual(
    StoredDetection.parse({
      motion: false,
      sensitivity: 'extreme',
      schedule: { mode: 'sunset' },
      zones
    }),
    { ...DEFAULT_DETECTION, motion: false, zones }
  )
  assert.deepEqual(StoredDetection.parse(null), DEFAULT_DETECTION)
})

test("an agent reads a newer server's state", () => {
  const { binding } = AgentState.parse({
    binding: {
      cameraId: 'porch',
      timeZone: 'UTC',
      settings: { ...DEFAULT_SETTINGS, nightVision: 'colour' },
      detection: { ...DEFAULT_DETECTION, sound: true, parcel: true },
      siren: true
    },
    serverTime: 0
  })
  assert.deepEqual(binding.settings, DEFAULT_SETTINGS)
  assert.deepEqual(binding.detection, { ...DEFAULT_DETECTION, sound: true })
})
