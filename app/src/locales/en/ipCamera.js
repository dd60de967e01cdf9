export default {
  list: {
    title: 'IP cameras',
    description: 'Tapo, Reolink, Hikvision, Dahua and any with ONVIF or RTSP.',
    searching: 'Looking for cameras on the network…',
    none: 'None found yet',
    noneWhy:
      'Many cameras answer only once ONVIF is turned on in their own app.',
    failed: 'The search failed',
    added: 'Added',
    webcam: 'Plugged into the server',
    type: 'Enter an address',
    typeWhy: "The camera's IP address, or its stream's address.",
    adminOnly: "Only this home's administrator can add one",
    adminOnlyWhy:
      'That is the first account. They can add the camera and share it with you.'
  },

  title: 'Add IP camera',
  address: 'Address',
  addressHelp: 'Such as 192.168.1.64, or a stream that starts with rtsp://',
  username: 'User name',
  usernameHelp: "The camera's own login, often admin.",
  password: 'Password',
  passwordHelp: 'The server keeps it encrypted.',
  passwordKept: 'Leave this empty to keep the saved password.',
  more: 'More options',
  subAddress: 'Small stream (optional)',
  subAddressHelp:
    'Used for SD and detection. Left empty, the server looks for one.',
  webcam:
    'This webcam is plugged into the server. Its microphone and speaker are used too.',
  connect: 'Connect',

  loggingIn: 'Logging in to the camera…',
  waiting: 'Added. Waiting for its picture…',
  connected: 'Connected',
  canTalk: 'You can talk through this camera.',
  next: 'Continue',

  connection: {
    title: 'Connection',
    missing: 'Enter its address to bring it back.',
    adminOnly: "Only this home's administrator can change its address.",
    saved: 'The camera answered, and the connection was saved'
  }
}
