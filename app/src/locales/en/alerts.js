export default {
  view: 'View',
  notice: {
    offline: {
      title: '{{camera}} is offline',
      body: 'Since {{time}}. Check its power and its Wi-Fi.'
    },
    'clip-failed': {
      title: 'A clip from {{camera}} was not saved',
      body: '{{time}}. Check that the server has room for clips.'
    },
    test: {
      title: 'Test alert from {{camera}}',
      body: 'Alerts reach this device.',
      inAppOnly:
        'Notifications are off here, so alerts show only while the app is on screen.'
    },
    unknown: {
      title: 'A message about {{camera}}',
      body: '{{time}}. Update the app to read it.'
    }
  },
  missed: '{{count}} alerts while you were away',
  missedBody: 'They are listed in Events.',
  offer: 'Get alerts while this tab is in the background?',
  locked: {
    title: 'No alerts while this phone is locked',
    action: 'Get e-mail',
    dialog: 'Alerts on a locked phone'
  },
  allow: 'Allow',
  channels: {
    alerts: 'Alerts',
    updates: 'Updates to dismissed alerts'
  }
}
