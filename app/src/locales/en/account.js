export default {
  name: 'Name',
  changeName: 'Change your name',
  email: 'E-mail',
  phone: 'Phone',
  unconfirmed: 'Not confirmed, so nothing is sent to it.',
  confirm: 'Confirm {{contact}}',
  confirmCode: 'Confirm',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  signsOutOthers: 'Saving signs out your other devices.',
  passwordChanged: 'Password changed',
  othersSignedOut: 'Your other devices are signed out.',

  alerts: 'Alerts',
  notifications: 'Notifications',
  permission: {
    granted: 'Allowed on this device.',
    denied: 'Not allowed yet, so alerts show only inside the app.',
    blocked:
      'Turned off in system settings, so alerts show only inside the app.',
    blockedInBrowser:
      'Blocked in this browser’s site settings, so alerts show only inside the page.',
    unavailable: 'This device offers none, so alerts show only inside the app.'
  },
  background: {
    title: 'Alerts in the background',
    android:
      'Stays connected to your server, which uses battery. It starts again with the phone.',
    ios: 'An iPhone suspends the app when it is locked, or soon after you leave the app. Alerts then wait until you open it again. Alerts by e-mail do not wait.',
    phoneBrowser:
      'A phone puts this page to sleep when it is locked, or when you leave the browser. Alerts then wait until you return. Alerts by e-mail do not wait.',
    browser:
      'Alerts arrive only while this tab is open. Later ones wait until you return; alerts by e-mail do not wait.'
  },

  administration: 'For the whole home',
  administrationWhy:
    'You are this home’s administrator, so only you see these.',

  device: 'On this device',
  quality: 'Live quality',
  qualityWhy: 'What Live View starts in.',
  diagnostics: 'Send crash reports',
  diagnosticsWhy:
    'Tells your own server where the app failed, with an identifier of this device. Nothing that you typed is included.',

  sessions: 'Signed-in devices',
  sessionsWhy:
    'Sign out any that you do not recognise, then change your password.',
  thisDevice: 'This device',
  unknownDevice: 'Unnamed device',
  lastSeen: 'Last seen {{time}}',
  lastAlert: 'Last showed an alert {{time}}',
  noAlert: 'Has not shown an alert yet',
  signOutDevice: 'Sign out {{device}}',

  server: 'Server',
  address: 'Address',
  version: 'Version',
  retention: 'Recordings',
  retentionRule_one:
    'Kept for {{count}} day. Beyond {{size}}, the oldest clips go first.',
  retentionRule_other:
    'Kept for {{count}} days. Beyond {{size}}, the oldest clips go first.',

  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutWhy:
    'This device stops getting alerts and forgets your cameras. They keep recording.',
  untold: 'Signed out here, but the server could not be told',
  untoldBody: 'Remove this device under Account when you next sign in.',
  delete: 'Delete account',
  deleteQuestion: 'Delete your account?',
  deleteWhy:
    'Your cameras are unbound, their shares end, and your recordings are erased. This cannot be undone. Type your password to confirm.',
  deleted: 'Your account is deleted'
}
