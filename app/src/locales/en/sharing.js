export default {
  title: 'Sharing',
  inviteTitle: 'Invite someone',
  rights:
    'They can watch, talk, get alerts and play recordings. They cannot change the camera or share it.',
  contact: 'Phone number or e-mail address',
  contactHelp:
    'The invitation waits on their Home screen, even if they register later.',
  invite: 'Invite',
  invited: 'Invited {{people}}',
  hasAll: '{{people}} has these cameras already',
  people: 'People',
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
    declined: 'Remove from the list?'
  },
  revokeMessage: {
    pending: '{{contact}} will no longer be invited to {{name}}.',
    accepted:
      '{{contact}} loses the live video, alerts and recordings of {{name}} at once.',
    declined:
      '{{contact}} has no access to {{name}}. You can invite them again.'
  },
  groupTitle: 'Share {{name}}',
  groupCameras: 'The invitation covers these cameras: {{names}}.',
  groupLater:
    'Cameras that join the group later are not shared unless you say so.',
  groupOthers: 'Cameras that others share with you are left out.',
  groupPeople: 'Already shared with {{people}}.',
  offer_one:
    '{{name}} is in a shared group, but is not shared with {{people}}.',
  offer_other:
    '{{count}} cameras in this shared group are not shared with {{people}}.',
  share: 'Share',
  keepPrivate: 'Keep private',
  cameraInvite: '{{owner}} invites you to {{name}}',
  groupInvite: '{{owner}} invites you to the group {{name}}',
  inviteHelp: 'Watch live, talk, get alerts and play recordings.',
  groupInviteHelp: 'Cameras: {{names}}',
  accept: 'Accept',
  decline: 'Decline',
  leave: 'Leave',
  leaveTitle: 'Leave {{name}}?',
  leaveMessage:
    'You lose its live video, alerts and recordings until {{owner}} invites you again.'
}
