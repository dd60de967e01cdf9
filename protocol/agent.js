import { z } from 'zod'
import { Capabilities, Serial, StoredSettings } from './cameras.js'
import { StoredDetection } from './detection.js'
import { Id } from './fields.js'
import { Guard } from './modes.js'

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

/**
 * What a camera says about itself when it connects, and whenever that changes. A camera
 * that the server turned away could not be updated, so every field has a `catch`.
 */
export const AgentReport = z.object({
  model: z.string().max(60).catch('Camera'),
  firmwareVersion: z.string().max(40).catch('unknown'),
  capabilities: Capabilities.catch(() => Capabilities.parse({})),
  pairing: z.boolean().catch(false),
  /** The guard that it follows. Agents before 0.2.0 send none. */
  guard: Guard.optional().catch(undefined),
  /** The home key that it holds. Agents before 0.2.0 send none. */
  homeKeyId: z.string().max(16).optional().catch(undefined),
  video: z.boolean().catch(false),
  /** Why there is no video, such as 'login', 'noAnswer' or 'keyframe'. */
  trouble: z.string().max(30).nullish().catch(null),
  /** Whether HD can be sent at once as H.264, at once only as H.265, or after a delay. */
  hd: z.enum(['ready', 'h265', 'delayed']).optional().catch(undefined)
})

/** Whether a camera that should have a picture has none. */
export const lacksVideo = ({ video, guard }) => !video && guard !== 'off'

/**
 * All that the server wants of a camera, sent at each change and each connection. An agent
 * that cannot read it cannot be updated, so a field added later needs a `catch`.
 */
export const AgentState = z.object({
  binding: z
    .object({
      cameraId: Id,
      timeZone: z.string(),
      settings: StoredSettings,
      guard: Guard.catch('alert'),
      /** With every kind off while the guard records nothing. */
      detection: StoredDetection
    })
    .nullable(),
  factoryReset: z.boolean().catch(false),
  /** Former bindings whose owners kept their events, so that what waits is still delivered. */
  keptCameraIds: z.array(Id).catch([]),
  /** Replaces the identity file's, which a revoked camera also knows. */
  homeKey: Key.nullable().catch(null),
  serverTime: z.int(),
  /** Other URLs of this server, to try when the enrolled one is silent. */
  addresses: z.array(z.string()).catch([])
})
