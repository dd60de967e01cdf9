export default {
  menu: 'Menu',
  home: 'Home',
  multiView: 'Multi-View',
  events: 'Events',
  groups: 'Groups',
  account: 'Account',
  offline:
    'You are offline. Live view, talk and settings return when the server can be reached.',
  untrusted:
    'Live video and alerts cannot connect. This device may not trust your server yet.',
  trust: 'Set up this device',
  ownerOnly: 'Only the owner can change this',
  ownerOnlyWhy:
    '{{owner}} shares {{camera}} with you. You can watch it live and play its events.',
  crashed: 'This screen ran into a problem',
  crashedWhy: 'Your cameras and recordings are not affected.',
  watch: 'Watch live'
}
