const STATUSES = {
  granted: 'granted',
  denied: 'blocked',
  prompt: 'denied',
  default: 'denied'
}

const microphone = {
  async check() {
    if (!navigator.mediaDevices) return 'unavailable'
    // Some browsers cannot say, and are simply asked.
    const answer = await navigator.permissions
      ?.query({ name: 'microphone' })
      .catch(() => null)
    return STATUSES[answer?.state ?? 'prompt']
  },
  async request() {
    const status = await microphone.check()
    if (status === 'granted' || status === 'unavailable') return status
    // While a camera's sound plays, Safari would refuse without a prompt; see player/audioSession.js.
    const session = navigator.audioSession ?? {}
    const { type } = session
    session.type = 'play-and-record'
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
      stream.getTracks().forEach((track) => track.stop())
      return 'granted'
    } catch (error) {
      return error.name === 'NotAllowedError' ? 'blocked' : 'unavailable'
    } finally {
      // A player may have set it meanwhile.
      if (session.type === 'play-and-record') session.type = type
    }
  }
}

const notifications = {
  check: () => STATUSES[window.Notification?.permission] ?? 'unavailable',
  request: async () =>
    STATUSES[await window.Notification?.requestPermission()] ?? 'unavailable'
}

// The browser asks for these itself, in its chooser or download prompt.
const bluetooth = {
  check: () => (navigator.bluetooth ? 'granted' : 'unavailable')
}
const photos = { check: () => 'granted' }

const PERMISSIONS = { microphone, notifications, bluetooth, photos }

export const checkPermission = async (name) => PERMISSIONS[name].check()

export async function requestPermission(name) {
  const { check, request = check } = PERMISSIONS[name]
  return request()
}

// A page cannot open the browser's settings.
export const openSettings = null
