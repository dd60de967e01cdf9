import { z } from 'zod'
import { Id } from './fields.js'

export const FIRMWARE_STALL_MS = 10 * 60_000
export const MAX_RELEASE_BYTES = 100 * 1024 ** 2

export const Version = z
  .string()
  .regex(
    /^(0|[1-9]\d{0,5})(\.(0|[1-9]\d{0,5})){2}$/,
    'A version is three numbers, such as 1.2.0.'
  )

/** A version that is not three numbers counts as older than any that is. */
export function isNewer(version, than) {
  if (!Version.safeParse(than).success) return true
  const [ours, theirs] = [version, than].map((text) =>
    text.split('.').map(Number)
  )
  const place = ours.findIndex((number, index) => number !== theirs[index])
  return ours[place] > theirs[place]
}

/** A published archive of the agent. `signature` is Ed25519 over `releaseStatement`, in hex. */
export const Release = z.object({
  version: Version,
  size: z.int().positive().max(MAX_RELEASE_BYTES),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  signature: z.string().regex(/^[0-9a-f]{128}$/)
})

export const releaseStatement = ({ version, size, sha256 }) =>
  `smartcam release 1 ${version} ${size} ${sha256}`

const progress = z.int().min(0).max(100)

export const FirmwareJob = z.object({
  cameraId: Id,
  targetVersion: z.string(),
  state: z.enum(['available', 'downloading', 'installing', 'done', 'failed']),
  progress,
  /** Why it failed. */
  reason: z.string().nullable()
})

/** `job` is null for a camera that is up to date and was never updated. */
export const FirmwareStatus = z.object({
  version: z.string(),
  job: FirmwareJob.nullable()
})

export const isUpdating = (job) =>
  job?.state === 'downloading' || job?.state === 'installing'

/** The server sends it as `update` when a job starts, and whenever its camera connects. */
export const UpdateOrder = z.object({ id: Id, release: Release })

/** The camera sends it as `update-progress`. The answer, `{wanted}`, is false once the job is cancelled. */
export const UpdateProgress = z.object({
  id: Id,
  state: FirmwareJob.shape.state.exclude(['available']),
  progress,
  reason: z.string().max(300).optional()
})
