export default {
  name: 'Name',
  changeName: 'Change your name',
  email: 'E-mail',
  phone: 'Phone',
  administrator: 'Administrator',
  administratorWhy:
    'You add this home’s IP cameras, and set up its mail and alert addresses.',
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
      'Stays connected to your server, which uses battery. Open the app once after the phone restarts.',
    ios: 'An iPhone suspends the app soon after you leave it. Alerts then wait until you open it again; alerts by e-mail do not wait.',
    browser:
      'Alerts arrive only while this tab is open. Later ones wait until you return; alerts by e-mail do not wait.'
  },
  emailAlerts: 'Alerts by e-mail',
  emailAlertsTo: 'Sent to {{email}}, with a link to the event.',
  needsEmail:
    'Not available: this account has a phone number, not an e-mail address.',
  needsMail:
    'Not available until the person who runs the server gives it a mail server (SMTP).',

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
