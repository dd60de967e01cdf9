/**
 * What the common brands need. `signs` match a camera's ONVIF name, or its RTSP server's name
 * and realm. `streams` are `[main, sub]` paths. `remedies` add to the messages of problems.js.
 */
export const BRANDS = [
  {
    name: 'Hikvision',
    signs: /hikvision|hilook|annke|\bDS-2|realm="IP Camera\(/i,
    streams: [['/Streaming/Channels/101', '/Streaming/Channels/102']],
    remedies: {
      login:
        'Hikvision keeps separate ONVIF users: add one under Network, Advanced Settings, Integration Protocol.',
      onvifOff:
        'On a Hikvision camera, turn it on and add an ONVIF user under Network, Advanced Settings, Integration Protocol.'
    }
  },
  {
    name: 'Dahua',
    signs: /dahua|amcrest|imou|lorex|realm="Login to /i,
    streams: [
      [
        '/cam/realmonitor?channel=1&subtype=0',
        '/cam/realmonitor?channel=1&subtype=1'
      ]
    ],
    remedies: {
      login:
        'Dahua and Amcrest keep separate ONVIF users, under System, Account.'
    }
  },
  {
    name: 'Reolink',
    signs: /reolink|\bRLC-|BC Streaming Media/i,
    onvifPort: 8000,
    streams: [
      ['/Preview_01_main', '/Preview_01_sub'],
      ['/h264Preview_01_main', '/h264Preview_01_sub']
    ],
    // Its doorbells stutter on small packets, and on any timestamp but 0.
    talk: { packetBytes: 1024, timestamps: false },
    remedies: {
      onvifOff:
        'In the Reolink app, turn on RTSP and ONVIF under Network, Advanced, Server Settings.'
    }
  },
  {
    name: 'Tapo',
    signs: /tapo|tp-?link|\bTP-IPC/i,
    onvifPort: 2020,
    streams: [['/stream1', '/stream2']],
    remedies: {
      login:
        "Tapo needs its camera account, not your TP-Link one: make it in the Tapo app, under the camera's Advanced Settings.",
      onvifOff:
        "Make a camera account in the Tapo app, under the camera's Advanced Settings.",
      busy: 'Many Tapo cameras give only two streams at a time.'
    }
  },
  {
    name: 'Axis',
    signs: /\baxis/i,
    streams: [
      ['/axis-media/media.amp', '/axis-media/media.amp?resolution=640x360']
    ],
    remedies: { login: 'Axis keeps separate ONVIF users, under System, ONVIF.' }
  },
  {
    name: 'Foscam',
    signs: /foscam/i,
    onvifPort: 888,
    rtspPort: 88,
    streams: [['/videoMain', '/videoSub']]
  },
  {
    name: 'Uniview',
    signs: /uniview|\bUNV\b/i,
    streams: [['/unicast/c1/s0/live', '/unicast/c1/s1/live']]
  },
  {
    name: 'Hanwha',
    signs: /hanwha|wisenet|ipolis/i,
    streams: [['/profile2/media.smp', '/profile3/media.smp']]
  },
  {
    name: 'XM',
    signs: /H264DVR|xiongmai/i,
    onvifPort: 8899,
    // These paths hold the password, so they are tried only on a camera of this brand.
    streamsWithLogin: (username, password) => [
      [0, 1].map(
        (stream) =>
          `/user=${encodeURIComponent(username)}_password=${encodeURIComponent(password)}_channel=1_stream=${stream}.sdp`
      )
    ]
  },
  {
    name: 'UniFi',
    signs: /unifi|ubiquiti|\bUI Media Server/i,
    remedies: {
      onvifOff:
        "UniFi has no ONVIF: copy the stream's address from UniFi Protect, under the camera's Advanced settings."
    }
  }
]

const portsOf = (field) => BRANDS.flatMap((brand) => brand[field] ?? [])

export const USUAL_PORTS = {
  onvif: [80, 8080, ...portsOf('onvifPort')],
  rtsp: [554, 8554, ...portsOf('rtspPort')]
}

export const brandOf = (...descriptions) =>
  BRANDS.find(({ signs }) => signs.test(descriptions.join(' ')))

/** The `[main, sub]` paths to try, the camera's own brand's first. */
export const usualStreams = (brand, { username, password }) => [
  ...(brand?.streamsWithLogin?.(username, password) ?? []),
  ...new Set([brand, ...BRANDS].flatMap((each) => each?.streams ?? []))
]

/** The sub-stream's path that goes with a brand's main path. */
export const usualSubPath = (path) =>
  BRANDS.flatMap(({ streams = [] }) => streams).find(
    ([main]) => main.toLowerCase() === path.toLowerCase()
  )?.[1]
