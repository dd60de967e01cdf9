export default {
  title: 'Modes',
  description: 'Switch them with one tap on Home.',
  setUp: 'Set up modes',
  label: 'Mode',
  labelOf: 'Mode of {{owner}}',
  mode: { home: 'Home', away: 'Away', night: 'Night', unknown: 'Another mode' },
  guard: {
    alert: 'Alert',
    record: 'Record quietly',
    live: 'Live only',
    off: 'Off',
    unknown: 'Another setting'
  },
  guardHelp: {
    alert: 'Records events and sends alerts.',
    record: 'Records events and alerts nobody.',
    live: 'Can be watched, and records nothing.',
    off: 'Captures nothing. Nobody can watch or listen, not even you.'
  },
  bar: {
    owner: '{{owner}}’s cameras',
    readOnly: '{{owner}}’s cameras: {{mode}} mode',
    notSetUp: 'Every camera alerts in every mode, until you set them up',
    switching: 'Switching…',
    setByYou: 'Set by you, {{time}}',
    setBy: 'Set by {{name}}, {{time}}',
    setBySchedule: 'Set by the schedule, {{time}}',
    setAt: 'Set {{time}}',
    next: 'Next: {{mode}}, {{time}}',
    pending_one: '{{name}} has not changed yet',
    pending_other: '{{count}} cameras have not changed yet'
  },
  changedByMove_one: '{{name}} now has other modes',
  changedByMove_other: '{{count}} cameras now have other modes',
  table: {
    title: 'What each group does',
    description:
      'This applies to your own cameras. One in no group is always on Alert.',
    now: 'now',
    cell: '{{group}} in {{mode}} mode',
    empty: 'Modes act on groups',
    emptyHelp:
      'Make a group, such as Indoors, and choose what it does in each mode.'
  },
  schedule: {
    title: 'Weekly schedule',
    description: 'A switch by hand holds until the next scheduled one.',
    timeZone: 'Times are in the {{timeZone}} time zone.',
    useTimeZone: 'Use this device’s time zone, {{timeZone}}',
    add: 'Add a switch',
    edit: 'Scheduled switch',
    switch: '{{mode}} at {{time}}',
    time: 'Time'
  },
  switchers: {
    title: 'Who else can switch',
    description:
      'Switching can turn your cameras on and off. Everyone in your family sees the mode.',
    nobody: 'Nobody yet',
    nobodyHelp: 'Share a camera with a family member first.'
  },
  note: {
    record:
      'In the present mode, this camera records quietly and alerts nobody.',
    live: 'In the present mode, this camera is Live only and records nothing.',
    off: 'In the present mode, this camera is off.'
  }
}
