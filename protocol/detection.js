import { z } from 'zod'
import { Id } from './fields.js'

const share = z.number().min(0).max(1)
export const Zone = z.object({ x: share, y: share, w: share, h: share })

const ClockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Write a time as HH:mm.')
export const Schedule = z.object({
  mode: z.enum(['always', 'custom']),
  ranges: z
    .array(
      z.object({
        weekday: z.int().min(0).max(6),
        start: ClockTime,
        end: ClockTime
      })
    )
    .max(50)
})

export const Sensitivity = z.enum(['low', 'medium', 'high'])

/** What the owner decides and the camera applies. */
export const DetectionRules = z.object({
  motion: z.boolean(),
  human: z.boolean(),
  sound: z.boolean(),
  sensitivity: Sensitivity,
  zones: z.array(Zone).max(4, 'A camera has at most 4 zones.'),
  schedule: Schedule
})
export const DetectionConfig = DetectionRules.extend({
  cameraId: Id,
  pushEnabled: z.boolean()
})
export const DetectionPatch = DetectionConfig.strict().partial()

export const DEFAULT_DETECTION = {
  motion: true,
  human: true,
  sound: false,
  sensitivity: 'medium',
  zones: [],
  schedule: { mode: 'always', ranges: [] }
}

const tidy = (value) => Math.max(0, Number(value.toFixed(6)))

/** The same part of the scene after the picture turns by half. */
export const turnZone = ({ x, y, w, h }) => ({
  x: tidy(1 - x - w),
  y: tidy(1 - y - h),
  w,
  h
})
