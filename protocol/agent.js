import { z } from 'zod'
import { CameraSettings, Capabilities, Serial } from './cameras.js'
import { DetectionRules } from './detection.js'
import { Id } from './fields.js'

const Key = z.string().regex(/^[0-9a-f]{64}$/)

/** The file that `smartcam enroll` writes and `smartcam camera` reads. */
export const Identity = z.object({
  serial: Serial,
  setupCode: z.string(),
  secret: Key,
  homeKey: Key,
  server: z.url({ protocol: /^https?$/ }),
  /** The server's own certificate authority as PEM. With null, the system's are trusted. */
  authority: z.string().nullable(),
  /** The Ed25519 public key that signs releases, as PEM. */
  firmwareKey: z.string()
})

/** Every certificate from the server's own authority holds this name, whatever its address. */
export const SERVER_NAME = 'smartcam.home.arpa'

export const AgentReport = z.object({
  model: z.string().max(60),
  firmwareVersion: z.string().max(40),
  capabilities: Capabilities,
  pairing: z.boolean(),
  video: z.boolean()
})

export const AgentState = z.object({
  binding: z
    .object({
      cameraId: Id,
      timeZone: z.string(),
      settings: CameraSettings.omit({ cameraId: true }),
      detection: DetectionRules
    })
    .nullable(),
  factoryReset: z.boolean(),
  serverTime: z.int(),
  /** Other URLs of this server, to try when the enrolled one is silent. */
  addresses: z.array(z.string())
})
