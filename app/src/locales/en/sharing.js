export default {
  title: 'Sharing',
  inviteTitle: 'Invite someone',
  role: 'Role',
  roles: { family: 'Family', guest: 'Guest', unknown: 'Another role' },
  roleUntil: '{{role}} until {{end}}',
  rights: {
    family:
      'They can watch, talk, get alerts and play recordings. They cannot change a camera or share it.',
    guest:
      'They can watch and get alerts. They cannot talk, and see nothing from before the invitation.'
  },
  offers: {
    family: 'Watch live, talk, get alerts and play recordings.',
    guest: 'Watch live and get alerts.',
    unknown: ''
  },
  end: 'End',
  ends: { never: 'No end', day: 'Until a day' },
  lastDay: 'Last day',
  ended: 'Ended {{end}}',
  contact: 'Phone number or e-mail address',
  contactHelp:
    'You get a link to send them. If they have an account, the invitation also waits on their Home.',
  invite: 'Invite',
  invited: 'Invited {{people}}',
  hasAll: '{{people}} has these cameras already',
  link: {
    help: 'Send them this link, or let them scan the code. It works once, for whoever opens it, until {{end}}.',
    local:
      'This server answers only on its own computer, so the link opens nowhere else. Start it with --host 0.0.0.0 to let phones in.',
    picture: 'QR code of the invitation',
    show: 'Show link',
    renew: 'New link',
    send: 'Send link',
    copy: 'Copy link',
    copied: 'Copied',
    joined: '{{name}} has joined.'
  },
  join: {
    title: 'Invitation',
    submit: 'Join',
    haveAccount: 'I already have an account',
    as: 'You are signed in as {{contact}}.',
    later: 'Not now',
    home: 'Go to Home'
  },
  people: 'People',
  peopleHelp: 'Who has your cameras',
  noPeople: 'Nobody else has your cameras',
  noPeopleHelp: 'Choose Invite to let your family or a guest in.',
  noOwnCameras:
    'Once you have added a camera, you can invite people to it here.',
  inviteTo: 'Invite someone to',
  kinds: { group: 'Group', camera: 'Camera' },
  person: {
    change: 'Role and end',
    changeLabel: 'Role and end of {{name}}',
    remove: 'Remove',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose all of your cameras at once, and their open invitations and links stop working.'
  },
  nobody: 'Not shared with anyone',
  nobodyHelp: 'Only you can see this camera.',
  status: {
    unknown: 'Update the app to see this',
    pending: 'Invited, no answer yet',
    accepted: 'Has access',
    declined: 'Declined or left'
  },
  revoke: 'Revoke',
  remove: 'Remove',
  revokeTitle: {
    pending: 'Revoke this invitation?',
    accepted: 'Revoke access?',
    ended: 'Remove from the list?'
  },
  revokeMessage: {
    pending: '{{contact}} will no longer be invited to {{name}}.',
    accepted:
      '{{contact}} loses the live video, alerts and recordings of {{name}} at once.',
    ended: '{{contact}} has no access to {{name}}. You can invite them again.'
  },
  groupTitle: 'Share {{name}}',
  chooseCamera: 'Choose at least one camera.',
  keptPrivate: 'Kept private',
  groupLater:
    'Cameras that join the group later are not shared unless you say so.',
  groupOthers: 'Cameras that others share with you are left out.',
  holder: {
    accepted: '{{contact}} has {{names}}.',
    pending: '{{contact}} is invited to {{names}}, and has not answered.'
  },
  offer_one:
    '{{name}} is in a shared group, but is not shared with {{people}}.',
  offer_other:
    '{{count}} cameras in this shared group are not shared with {{people}}.',
  share: 'Share',
  keepPrivate: 'Keep private',
  cameraInvite: '{{owner}} invites you to {{name}}',
  groupInvite: '{{owner}} invites you to the group {{name}}',

  groupInviteHelp: 'Cameras: {{names}}',
  accept: 'Accept',
  decline: 'Decline',
  leave: 'Leave',
  leaveTitle: 'Leave {{name}}?',
  leaveMessage:
    'You lose its live video, alerts and recordings until {{owner}} invites you again.'
}
