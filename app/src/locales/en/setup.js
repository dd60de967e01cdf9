const PAIRING_MODE =
  'A new camera waits for 30 minutes after it starts; after that, switch it off and on.'

export default {
  title: 'Add Camera',
  listener: 'Listening for the camera',
  resumed:
    'Still waiting for the camera from your last try. Cancel to start again.',
  pending: {
    AddCamera: 'A camera is still being set up.',
    NewRouter: 'Cameras are still being moved to the new router.'
  },
  greeting: {
    title_one: 'A new camera',
    title_other: 'New cameras',
    here: 'Camera {{name}} is here',
    which: 'Which camera is yours?',
    choose: 'Choose a camera at the top first.',
    enrolled: 'Another, which this home already knows',
    listening: 'Listening for a new camera',
    listeningHelp:
      'It greets with two rising notes. One that this home already knows is silent, so just go on.',
    deaf: 'The app cannot hear a new camera greet',
    deafHelp:
      'Allow the microphone, or use its setup code. One that this home already knows needs neither.',
    useCode: 'Type its setup code instead',
    noCode: 'Go on without a code',
    codeHelp:
      'Six groups of four, in smartcam-setup-code.txt on its memory card.'
  },
  methods: {
    title: 'Send it your Wi-Fi details',
    description: 'Switch the camera on, then choose a way.'
  },
  wifi: {
    name: 'Network name',
    password: 'Wi-Fi password',
    help: {
      ssid: 'Exactly as it is spelled. Many cameras can only join 2.4\u00a0GHz networks.',
      password:
        'Leave it empty for an open network. It is sent encrypted, and the app never stores it.'
    },
    microphone:
      'The camera answers with a short chime. The app uses the microphone to hear it, and records nothing.',
    check: {
      ssid: 'Check this name, capitals included.',
      password: 'Check this password, capitals included.'
    },
    hints: {
      spaceBefore:
        'This starts with a space, which is sent too. Remove it if it is a slip.',
      spaceAfter:
        'This ends with a space, which is sent too. Remove it if it is a slip.',
      spacesAround:
        'This starts and ends with a space, and both are sent. Remove them if they are a slip.',
      short: 'Wi-Fi passwords usually have at least 8 characters.'
    }
  },
  qr: {
    title: 'QR code',
    description: 'The camera reads a code from this screen.',
    start: 'Show QR code',
    startFor: 'Show QR code for {{name}}',
    instead: 'Use a QR code instead',
    picture: 'Setup QR code',
    hold: 'Hold this 15 to 30 cm from the lens until the camera chimes.',
    holdAndBrighten:
      'Turn the brightness up, and hold this 15 to 30 cm from the lens until the camera chimes.',
    sending: 'Showing the code',
    sent: 'Code shown',
    received: 'Read by the camera'
  },
  sound: {
    title: 'Sound wave',
    description:
      'The camera hears a short tone. Good for one that is mounted, or several at once.',
    start: 'Play sound',
    startFor: 'Play sound for {{name}}',
    instead: 'Use sound instead',
    before: {
      hold: 'Hold this device within a metre of the camera, its speaker uncovered.',
      headphones: 'Disconnect headphones and Bluetooth speakers.',
      volume: 'Turn the volume all the way up.',
      volumeRaised: 'The volume goes up while the sound plays, then back.'
    },
    lowVolume:
      'The volume is at {{percent}}%. Turn it up with the side buttons.',
    playing:
      'Keep this device near the camera. The sound starts softly and grows louder.',
    practising: 'This is the sound that a real camera would hear.',
    stopped: 'The sound is stopped. A camera that heard it will still connect.',
    ended: 'The sound has ended. Play it again if a camera is missing.',
    failed:
      'This device could not play the sound. End any call, then play it again.',
    progress: 'Sound played',
    stop: 'Stop',
    playAgain: 'Play again',
    unheard: 'Nothing was heard from the camera',
    unheardAdvice: `Move closer, turn the volume up, disconnect headphones and quiet the room. ${PAIRING_MODE}`,
    sending: 'Playing the sound',
    sent: 'Sound played',
    received: 'Heard by the camera'
  },
  bluetooth: {
    title: 'Bluetooth',
    description: 'Pick the camera from a scan of those nearby.',
    start: 'Send to camera',
    find: 'Find your camera',
    choose: 'Scan for cameras',
    looking: 'Looking for cameras',
    lookingHelp: `Stand near the camera. ${PAIRING_MODE}`,
    found: 'Cameras nearby',
    unnamed: 'Camera',
    signal: {
      strong: 'Strong signal ({{rssi}} dBm)',
      fair: 'Fair signal ({{rssi}} dBm)',
      weak: 'Weak signal ({{rssi}} dBm). Move closer.'
    },
    problems: {
      refused:
        'The app may not scan for Bluetooth cameras. Allow it in the system settings, or use a QR code or sound, which work without it.',
      unavailable:
        'Bluetooth is not available on this device or in this browser. A QR code or sound does the same job.',
      off: 'Bluetooth is off. Turn it on, and the scan starts by itself.',
      location:
        'This phone scans only while Location is on. The app uses it for nothing else.',
      failed: 'The scan could not start. Turn Bluetooth off and on again.'
    },
    stayClose: 'Stay close to {{name}} until it has connected.',
    sending: 'Sending over Bluetooth',
    sent: 'Sent over Bluetooth',
    received: 'Received by the camera'
  },
  stages: {
    waiting: 'Waiting for the camera',
    joining: 'Joining “{{ssid}}”',
    connected: 'Connected',
    left: '{{time}} left',
    done: 'Done',
    current: 'Now',
    later: 'To come'
  },
  statuses: {
    heard: 'It has the details and is joining.',
    'not-found': 'It cannot find the network.',
    'wrong-password': 'The Wi-Fi password is wrong.',
    unreachable: 'It joined, but cannot reach your server.',
    connected: 'Connected and ready to add.',
    adding: 'Adding it.',
    unsure: 'Checking whether it was added.',
    added: 'Added.'
  },
  chimes: {
    title: 'Listen for the camera’s answer',
    description: 'Without the microphone, the app cannot hear it for you.',
    heard: 'Two rising notes',
    'not-found': 'One long note',
    'wrong-password': 'Two falling notes',
    unreachable: 'Three short beeps',
    preview: 'Play: {{sound}}',
    allow: 'Allow the microphone in system settings'
  },
  failures: {
    'wrong-password': {
      title: 'The Wi-Fi password is wrong',
      advice:
        'The camera found the network, but the network refused this password.'
    },
    'not-found': {
      title: 'The camera cannot find this network',
      advice:
        'Check the name, and that the camera is within range. Many cameras cannot see 5 GHz networks.'
    },
    unreachable: {
      title: 'The camera cannot reach your server',
      advice:
        'Use a network from which the server can be reached. A guest network usually blocks it. A Raspberry Pi joins none until its Wi-Fi country is set.',
      local:
        'The server can only be reached from its own computer. Start it with --host 0.0.0.0, then try again.'
    },
    refused: {
      title: 'The camera did not accept the details',
      advice:
        'It is enrolled with another server, or has left pairing mode. Check that you picked the right one.'
    },
    link: {
      title: 'The Bluetooth connection was lost',
      advice: `Move closer to the camera. ${PAIRING_MODE}`
    },
    timeout: {
      title: 'No camera connected within 2 minutes',
      advice:
        'Switch the camera off and on, check the network name and password, and try again.'
    },
    stalled: {
      title: 'The camera got the details, but did not connect within 2 minutes',
      advice:
        'Check the network name and password, move it closer to the router, and try again.'
    },
    expired: {
      title: 'The cameras stopped waiting to be added',
      advice:
        'They wait for three minutes, and then go back to how they were. Retry sends the details again.'
    },
    serverGone: {
      title: 'The server stopped answering',
      advice:
        'Check that it is running and that this device is on its network, then try again.'
    },
    unsure: {
      title: 'The server stopped answering',
      advice:
        'The camera may have been added. Look for it on Home once the server is back.'
    },
    server: { title: 'The camera could not be set up' }
  },
  several: {
    switch: 'Several cameras at once',
    switchHelp: 'The sound plays on after the first one answers.',
    title: 'Cameras that answered',
    description: 'Those that you leave out go back to how they were.',
    none: 'None yet',
    camera: 'Camera {{tag}}',
    add_zero: 'Add cameras',
    add_one: 'Add 1 camera',
    add_other: 'Add {{count}} cameras'
  },
  nearby: {
    title: 'Already on this network',
    description:
      'A camera that is connected by cable or Wi-Fi needs only its setup code.',
    none: 'No camera is waiting',
    noneHelp: 'One appears here as soon as it reaches your server.',
    add: 'Add {{serial}}',
    submit: 'Add camera',
    code: 'Setup code',
    codeHelp:
      'It is in smartcam-setup-code.txt on the camera’s memory card, or was printed when the camera was enrolled.'
  },
  practice: {
    title: 'No camera at hand?',
    description:
      'Add a practice camera. It sets up, streams and sends alerts like a real one.',
    try: { qr: 'Try with QR code', sound: 'Try with sound' },
    network: 'Practice network',
    form: 'The practice camera joins no real network, so any name and password will do.',
    code: 'Filled in for you, since this is the practice camera.',
    picture: 'Show it to the practice camera',
    pictureHelp: 'You would hold this code in front of a real camera’s lens.',
    sound: 'Play it to the practice camera',
    soundHelp:
      'The practice camera has no microphone, so the app hands it the sound.'
  },
  change: {
    title: 'Change Wi-Fi',
    keeps:
      'Its name, group, shares and events stay. If the new network fails, it goes back to the old one.',
    listening:
      'A connected camera is listening now. One that has lost its network listens after two minutes.',
    off: 'A camera that is off in the present mode cannot see or hear the details. Change the mode first for: {{names}}',
    noWifi:
      'This camera does not manage its own Wi-Fi, so new details will change nothing.',
    noMicrophone: 'This camera has no microphone.',
    done: '{{name}} is on the new network'
  },
  walk: {
    title: 'New Router',
    menu: 'Move to a new router',
    cameras_one: '1 camera',
    cameras_other: '{{count}} cameras',
    form: 'Connect this device to the new network, and type its details once. Then walk to each camera.',
    resumed:
      '{{moved}} of {{count}} are moved. Type the details again for the rest, since the app never stores them.',
    none: 'No camera here can be moved by sound',
    noneHelp:
      'This moves your own Wi-Fi cameras that have a microphone. Others have Change Wi-Fi in their settings, or need nothing.',
    noMicrophone:
      'These have no microphone, so use Change Wi-Fi in their settings: {{names}}',
    progress: '{{moved}} of {{count}} moved',
    tones: {
      playing:
        'Hold this device near each camera until it chimes, then walk on. Tap a camera to start the sound afresh for it.',
      stopped:
        'The sound is stopped. Cameras that heard it will still connect.',
      failed:
        'This device could not play the sound. End any call, then play it again.',
      offline:
        'The server is out of reach from here. The sound goes on when it is back.'
    },
    statuses: {
      waiting: 'It has not heard yet.',
      added: 'It is on the new network.'
    },
    done: 'All are on “{{ssid}}”',
    finish: 'Done',
    leave: 'Finish without the rest'
  },
  name: {
    title: 'Name & Group',
    connected: 'Camera connected',
    identity: '{{model}}, {{serial}}',
    picture: 'What the camera sees',
    label: 'Camera name',
    help: 'Alerts show this name. A place works well, such as Front door.',
    next: 'Save and name the next',
    more_one: '1 more camera follows',
    more_other: '{{count}} more cameras follow'
  }
}
