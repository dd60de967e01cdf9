export default {
  emailAlerts: {
    title: 'Alerts by e-mail',
    description: 'Sent to {{email}} when none of your devices has shown one.'
  },
  mailPictures: {
    title: 'Put the picture in the mail',
    description:
      'It passes through your mail provider, and stays in your mailbox.'
  },
  addressAlerts: {
    title: 'Alerts to {{kind}}',
    description:
      'Sent to {{host}}, with the picture, when none of your devices has shown one.'
  },
  forwardAll: {
    title: 'Even when a device has shown it',
    description: 'Useful if a computer at home keeps this app open.'
  },
  noMail: {
    phoneOnly:
      'Not available: this account has a phone number, not an e-mail address.',
    unconfirmed: 'Confirm your address first, with a code.',
    setUp: 'They need a mail server, such as your own mail provider’s.',
    ask: 'Ask this home’s administrator to enter a mail server under Account.'
  },
  setUp: 'Set up',
  testAndSave: 'Test and save',
  remove: 'Remove',

  mail: {
    title: 'Mail server',
    menu: 'More for the mail server',
    source: {
      none: 'Not set up. It sends alerts and verification codes.',
      app: '{{host}}',
      option: '{{host}}, set by the server’s --smtp option',
      unknown: '{{host}}'
    },
    how: 'Your mail provider lists these under “SMTP”. Gmail and iCloud need an app password; Outlook.com takes no passwords.',
    host: { label: 'Server', helper: 'Such as smtp.gmail.com.' },
    port: { label: 'Port', helper: 'Usually 587 or 465.' },
    username: {
      label: 'User name',
      helper: 'Usually the whole e-mail address.'
    },
    password: {
      label: 'Password',
      helper: 'Kept encrypted on your server.',
      kept: 'Leave it empty to keep the saved one.'
    },
    from: {
      label: 'Sender (optional)',
      helper: 'Only if it differs from the user name.'
    },
    dailyLimit: {
      label: 'Most mails a day',
      helper: 'Keep it under your provider’s limit. Gmail’s is 500.'
    },
    test: 'Send a test mail',
    sent: 'A test mail went to {{email}}',
    loginWorks: 'The mail server accepts these settings',
    removeQuestion: 'Remove the mail server?',
    removeWhy:
      'Nobody gets alerts by e-mail any more, and verification codes are printed in the server’s console.'
  },

  address: {
    add: 'Add an alert address',
    addWhy:
      'Your own ntfy, Gotify or Home Assistant can take a person’s alerts.',
    kind: 'Kind of address',
    url: 'Address',
    token: 'Token',
    contact: 'Whose alerts',
    contactHelper:
      'Their e-mail address or phone number. Anyone but you then switches it on under Account. It replaces that person’s earlier address.',
    sent: 'A test message was sent',
    check: 'Check that it arrived.',
    title: '{{kind}} at {{host}}',
    on: 'For {{contact}}',
    off: 'For {{contact}}, who has not switched it on',
    remove: 'Remove the address for {{contact}}',
    removeQuestion: 'Remove this address?',
    removeWhy: 'Alerts for {{contact}} no longer go to {{host}}.'
  },
  kinds: {
    ntfy: {
      name: 'ntfy',
      url: 'With the topic, such as https://ntfy.example.com/porch.',
      token: 'An access token, if the topic needs one.'
    },
    gotify: {
      name: 'Gotify',
      url: 'The server’s, such as https://gotify.example.com.',
      token: 'The token of an application in Gotify.'
    },
    webhook: {
      name: 'Home Assistant',
      url: 'A webhook’s, such as http://homeassistant.local:8123/api/webhook/ID. Any program that takes JSON will do.'
    },
    unknown: { name: 'your address' }
  }
}
