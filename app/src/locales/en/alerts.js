export default {
  view: 'View',
  notice: {
    offline: {
      title: '{{camera}} is offline',
      body: '{{time}}. Check its power and its Wi-Fi.'
    },
    'clip-failed': {
      title: 'A clip from {{camera}} was not saved',
      body: '{{time}}. Check that the server has room for clips.'
    },
    test: {
      title: 'Test alert from {{camera}}',
      body: 'Alerts reach this device.'
    },
    unknown: {
      title: 'A message about {{camera}}',
      body: '{{time}}. Update the app to read it.'
    }
  },
  missed: '{{count}} alerts while you were away',
  missedBody: 'They are listed in Events.',
  offer: 'Get alerts while this tab is in the background?',
  iosLimit: 'Alerts need the app to be open',
  options: 'Options',
  allow: 'Allow',
  watching: 'Listening for alerts',
  watchingBody: 'You can turn this off under Account.',
  channels: {
    alerts: 'Alerts',
    updates: 'Updates to dismissed alerts',
    watching: 'Listening in the background'
  }
}
