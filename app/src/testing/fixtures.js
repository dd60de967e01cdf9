import {
  DETECTION_KINDS,
  Camera,
  DEFAULT_SETTINGS,
  Event,
  Group,
  ModeStatus,
  ServerInfo,
  Session,
  User
} from 'protocol'

// Each fixture passes its schema, so the stand-in cannot drift from the server.
const AT = '2026-03-14T09:30:00.000Z'

export const TOKEN = 'token-of-this-phone'
export const PASSWORD = 'tulip-river-42'
export const CODE = '123456'
export const ORIGIN = 'https://home.test'

export const user = User.parse({
  id: 'owner',
  phone: null,
  email: 'owner@example.com',
  displayName: 'Owner',
  emailAlerts: false,
  createdAt: AT
})

export const info = ServerInfo.parse({
  name: 'smartcam',
  version: '0.1.0',
  demo: false,
  practice: false,
  mail: true,
  retention: { days: 30, bytes: 20 * 2 ** 30 }
})

export const aCamera = (fields) =>
  Camera.parse({
    serial: `SC-${fields.id.toUpperCase()}`,
    ownerId: user.id,
    ownerName: user.displayName,
    shared: false,
    groupId: null,
    timeZone: 'UTC',
    model: 'Linux camera',
    firmwareVersion: '0.1.0',
    capabilities: { microphone: true, speaker: true, wifi: true, light: true },
    online: true,
    video: true,
    videoLostAt: null,
    notDetecting: null,
    lastSeen: AT,
    status: 'online',
    latestEvent: null,
    unseenAlerts: 0,
    ...fields
  })

export const anEvent = (fields) =>
  Event.parse({
    cameraId: 'porch',
    cameraName: 'Porch',
    type: 'motion',
    labels: [DETECTION_KINDS[fields.type]?.label].filter(Boolean),
    startedAt: AT,
    durationSec: 12,
    thumbnailKey: `${fields.id}.jpg`,
    thumbnailUrl: `/media/${fields.id}.jpg`,
    clipKey: `${fields.id}.mp4`,
    clipStatus: 'ready',
    ...fields
  })

export const aGroup = (fields) =>
  Group.parse({
    ownerId: user.id,
    icon: 'house',
    cameraIds: [],
    snoozedUntil: null,
    sourceId: null,
    ...fields
  })

export const aMode = (fields) =>
  ModeStatus.parse({
    mode: 'home',
    ownerId: user.id,
    ownerName: user.displayName,
    canSwitch: true,
    setAt: null,
    setBy: null,
    setBySchedule: false,
    next: null,
    ...fields
  })

const aSession = (fields) =>
  Session.parse({ userId: user.id, lastSeen: AT, current: false, ...fields })

export const seeds = () => ({
  users: [user],
  cameras: [
    aCamera({ id: 'porch', name: 'Porch', groupId: 'outside' }),
    aCamera({ id: 'garage', name: 'Garage', online: false, status: 'offline' }),
    aCamera({
      id: 'cottage',
      name: 'Cottage',
      shared: true,
      ownerId: 'relative',
      ownerName: 'Relative'
    })
  ],
  settings: ['porch', 'garage'].map((id) => ({
    id,
    cameraId: id,
    ...DEFAULT_SETTINGS
  })),
  groups: [aGroup({ id: 'outside', name: 'Outside', cameraIds: ['porch'] })],
  events: [
    anEvent({ id: 'walk', type: 'human' }),
    anEvent({
      id: 'bark',
      type: 'sound',
      startedAt: '2026-03-14T08:00:00.000Z'
    }),
    anEvent({
      id: 'car',
      cameraId: 'garage',
      cameraName: 'Garage',
      startedAt: '2026-03-13T18:00:00.000Z'
    })
  ],
  sessions: [
    aSession({ id: 'this', deviceLabel: 'This phone', current: true }),
    aSession({ id: 'tablet', deviceLabel: 'Kitchen tablet' })
  ]
})
