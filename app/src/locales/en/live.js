export default {
  title: 'Live View',
  picture: 'Live video from {{name}}',
  live: 'Live',
  quality: 'Video quality',
  mute: 'Mute',
  unmute: 'Unmute',
  snapshot: 'Snapshot',
  tapToPlay: 'Tap to play',
  tapForSound: 'Tap for sound',
  retrying: 'Trying…',
  fullScreen: 'Full screen',
  leaveFullScreen: 'Leave full screen',
  previous: 'Previous camera: {{name}}',
  next: 'Next camera: {{name}}',
  place: '{{place}} of {{count}}',
  recent: 'Recent events',
  noEvents: 'Nothing has been recorded yet.',
  state: {
    connecting: 'Connecting…',
    stalled: 'Waiting for video…',
    offline: 'Camera offline',
    off: 'This camera is off',
    revoked: 'Revoked',
    phoneOffline: 'No connection',
    noVideo: 'Video stopped',
    unsupported: 'Cannot play this video',
    tooMany: 'Too many streams',
    failed: 'The video could not be loaded'
  },
  remedy: {
    offline: 'Check its power and Wi-Fi.',
    off: 'Nobody can watch or listen until the mode changes.',
    revoked: 'This camera can no longer connect.',
    phoneOffline: 'Live video returns when the server can be reached.',
    noVideo:
      'The camera is connected, but its video source has stopped. It resumes by itself.',
    unsupported:
      'It needs H.264 playback: iOS 17.1 or later, or a current browser.',
    tooMany: 'Close live video on another device.',
    failed: 'Check your connection.'
  },
  reason: {
    keyframe: {
      state: 'Waiting for a full picture',
      remedy:
        'The camera is connected, but sends a keyframe only now and then. To shorten the wait, turn off H.264+ or Smart Codec in its own settings.'
    },
    login: {
      state: 'The camera refused its password',
      remedy: 'Its owner can enter the right one in Camera Settings.'
    },
    noAnswer: {
      remedy:
        'The camera does not answer. Check its power and network. It resumes by itself.'
    },
    otherDevice: {
      state: 'Another device has its address',
      remedy:
        'If it is the same camera, enter its password again in Camera Settings.'
    },
    busy: {
      state: 'The camera has too many connections',
      remedy: 'Close another app or recorder that uses it.'
    }
  },
  slow: {
    title: 'The video keeps stalling',
    text: 'SD needs much less of your connection.',
    action: 'Switch to SD'
  },
  missing: {
    microphone: 'This camera has no microphone, so there is no sound.',
    speaker: 'This camera has no speaker to talk through.',
    both: 'This camera has no microphone or speaker, so there is no sound and you cannot talk through it.'
  },
  talk: {
    idle: 'Talk',
    starting: 'Starting…',
    talking: 'Talking',
    unheard: 'Not heard',
    silent: 'The camera’s speaker volume is at zero',
    silentOwn: 'Nobody can hear you. Turn it up in Settings.',
    silentShared: 'Nobody can hear you. Its owner can turn it up.',
    practiceHint: 'The practice camera repeats your words once you stop.',
    hint: 'Hold Talk to speak, or tap it to keep the microphone on.',
    stopHint: 'Your microphone is on. Let go, or tap again, to stop.',
    denied: 'Microphone access is off',
    deniedPhone:
      'To talk, allow the microphone for this app in system settings.',
    deniedBrowser:
      'To talk, allow the microphone in this site’s settings, beside the address bar.',
    busy: 'Someone else is talking',
    insecure: 'Talk needs the server’s HTTPS address.',
    noMicrophone: 'No microphone is available on this device.',
    guest: 'Guests cannot talk through a camera.',
    noSpeaker: 'This camera has no speaker.',
    offline: 'Talk ended because the connection was lost.',
    failed: 'The microphone stopped. Try again.'
  },
  links: {
    Events: 'Playback',
    Detection: 'Detection',
    alerts: 'Alerts',
    Sharing: 'Sharing',
    CameraSettings: 'Settings'
  }
}
