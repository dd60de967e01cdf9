export default {
  title: 'Camera Settings',
  offlineUpdating:
    'The camera is offline. It restarts once during an update; if it stays away, check its power. Settings are read-only until the update ends.',
  updating: 'The camera is updating. Settings are read-only until it is done.',
  offline: 'The camera is offline. It takes your changes when it returns.',

  name: 'Name',
  rename: 'Rename camera',
  detection: 'Detection',
  detectionWhy: 'What raises an alert, where and when.',
  sharing: 'Sharing',
  sharingWhy: 'Who else can watch.',
  wifi: 'Change Wi-Fi',
  wifiWhy: 'Move it to another network. Its events stay.',

  controls: 'Picture and sound',
  rotation: 'Rotation',
  rotationWhy: 'Use 180° if it hangs upside down.',
  shape: 'Picture shape',
  shapeWhy: 'Choose one if people look too thin or too wide.',
  shapeAsSent: 'As sent',
  nightVision: 'Night vision',
  nightVisionWhy: 'A brighter, grey picture in the dark.',
  night: { auto: 'Auto', on: 'On', off: 'Off' },
  volume: 'Speaker volume',
  light: 'Indicator light',

  about: 'About this camera',
  model: 'Model',
  serial: 'Serial',

  restart: {
    title: 'Restart',
    question: 'Restart {{name}}?',
    why: 'Live view and detection pause until it is back.',
    done: '{{name}} is restarting'
  },
  unbind: {
    title: 'Unbind',
    question: 'Unbind {{name}}?',
    why: 'It leaves your account, with its settings and its shares. It stays on its network, ready to be added again.',
    whyOnServer:
      'It leaves your account, with its settings and its shares, and the server forgets its password. Nothing changes on the camera itself.',
    done: '{{name}} was unbound'
  },
  reset: {
    title: 'Factory reset',
    question: 'Reset {{name}}?',
    why: 'It leaves your account, with its settings and its shares, and forgets its Wi-Fi. A camera that is offline forgets it when it next connects.',
    done: '{{name}} was reset'
  },
  revoke: {
    title: 'Revoke',
    description: 'For a camera that was stolen or lost.',
    question: 'Revoke {{name}}?',
    why: 'It can never connect again, or read Wi-Fi details that you send later. Its events stay. It knows your present Wi-Fi password, so change that too.',
    done: '{{name}} is revoked',
    note: 'Revoked. This camera can no longer connect. Its events stay until you unbind it.'
  },
  events: 'Its events',
  keepEvents: 'Keep its events',
  keepEventsWhy:
    'Only you can still play them, or delete them later in Events.',
  deleteEvents: 'Delete its events',
  deleteEventsWhy: 'Its clips are erased for good.'
}
