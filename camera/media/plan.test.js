import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { planFor } from './plan.js'

const PLAIN = {
  codec_name: 'h264',
  profile: 'High',
  pix_fmt: 'yuv420p',
  has_b_frames: 0,
  width: 1920,
  height: 1080
}

test('only H.264 that every phone plays is passed through', () => {
  assert.ok(planFor(PLAIN).copy)
  for (const odd of [
    { codec_name: 'hevc' },
    { has_b_frames: 2 },
    { profile: 'High 10', pix_fmt: 'yuv420p10le' },
    { field_order: 'tt' },
    { sample_aspect_ratio: '2:1' },
    { side_data_list: [{ rotation: 180 }] }
  ]) {
    assert.equal(planFor({ ...PLAIN, ...odd }).copy, false, JSON.stringify(odd))
  }
})

test('a turned or squeezed picture gets its true shape', () => {
  assert.deepEqual(
    planFor({ ...PLAIN, side_data_list: [{ rotation: -90 }] }).HD,
    { width: 1080, height: 1920 }
  )
  assert.deepEqual(
    planFor({ ...PLAIN, width: 960, sample_aspect_ratio: '2:1' }).SD,
    { width: 640, height: 360 }
  )
})

test('a frame rate that makes no sense is replaced by a usual one', () => {
  const fpsOf = (r_frame_rate) =>
    planFor({ ...PLAIN, avg_frame_rate: '0/0', r_frame_rate }).fps
  assert.deepEqual(['30000/1001', '90000/1'].map(fpsOf), [30, 20])
})

test('any size gives even sizes within the limits', () => {
  const side = fc.integer({ min: 1, max: 8192 })
  const property = fc.property(side, side, (width, height) => {
    const { HD, SD, frames } = planFor({ codec_name: 'mjpeg', width, height })
    const fits = (size, most) =>
      Object.values(size).every(
        (length) => length % 2 === 0 && length > 0 && length <= most
      )
    return fits(HD, 1920) && fits(SD, 640) && fits(frames, 640)
  })
  fc.assert(property, { seed: 7 })
})
