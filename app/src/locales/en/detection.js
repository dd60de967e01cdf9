export default {
  title: 'Detection',
  kinds: {
    title: 'What to detect',
    noMicrophone: 'Unavailable: this camera has no microphone.',
    allOff: 'Everything is off, so this camera records no events.'
  },
  sensitivity: {
    title: 'Sensitivity',
    low: 'Low',
    medium: 'Medium',
    high: 'High',
    lowHint: 'Large movements and loud sounds only.',
    mediumHint: 'Right for most rooms and doorways.',
    highHint: 'Small, distant or quiet things too, with more false alerts.'
  },
  zones: {
    title: 'Zones',
    whole:
      'The whole picture is watched. Drag across it to draw a zone to watch, or one to ignore.',
    some: 'Only movement inside a zone counts. Drag a zone to move it, or its corner to resize it.',
    ignored:
      'Movement counts everywhere but in the dark zones. Drag a zone to move it, or its corner to resize it.',
    mixed:
      'Only movement inside a watched zone counts, and none in a dark one. Drag a zone to move it, or its corner to resize it.',
    needsUpdate:
      'This camera cannot ignore a zone yet. Update its firmware in Camera Settings.',
    use: 'Movement in zone {{number}}',
    watch: 'Watch this',
    ignore: 'Ignore this',
    ignoredName: 'Zone {{number}}, ignored',
    ignoredTag: '{{number}} Ignored',
    add: 'Add zone',
    most: 'A camera has at most {{count}} zones.',
    name: 'Zone {{number}}',
    place: '{{left}}–{{right}}% across, {{top}}–{{bottom}}% down',
    remove: 'Remove zone {{number}}',
    picture: 'What the camera sees',
    loading: 'Getting a picture from the camera…',
    noPicture: 'The camera has no picture at the moment.',
    move: 'Move',
    size: 'Size',
    left: 'Move left',
    right: 'Move right',
    up: 'Move up',
    down: 'Move down',
    narrower: 'Narrower',
    wider: 'Wider',
    shorter: 'Shorter',
    taller: 'Taller'
  },
  schedule: {
    title: 'Schedule',
    always: 'Always',
    custom: 'Weekly',
    timeZone: 'Times are those of the camera’s time zone, {{timeZone}}.',
    useTimeZone: 'Change it to {{timeZone}}',
    add: 'Add time range',
    edit: 'Time range',
    remove: 'Remove {{title}}, {{description}}',
    days: 'Days',
    everyDay: 'Every day',
    start: 'From',
    end: 'To',
    allDay: 'All day',
    sameDay: '{{start}} to {{end}}',
    overnight: '{{start}} to {{end}} the next day',
    noDay: 'Choose at least one day.',
    empty: 'Without a time range, nothing is detected.'
  },
  alerts: {
    title: 'Your alerts',
    push: 'Push notifications',
    pushHint: 'For you only. Events are recorded either way.',
    choice: 'What alerts you',
    choiceHint: 'Everything is still recorded.',
    any: 'Any movement',
    some: 'Only what I pick',
    notDetected: 'This camera is not set to detect it.',
    test: 'Send a test alert'
  }
}
