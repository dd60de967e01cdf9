export default {
  title: 'Events',
  allTypes: 'All',
  type: 'Event type',
  camera: 'Camera',
  allCameras: 'All cameras',
  group: 'Group',
  allGroups: 'All groups',
  day: 'Day',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  allDays: 'Show all days',
  today: 'Today',
  yesterday: 'Yesterday',
  ongoing: 'Happening now',
  cutShort: 'Cut short',
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min {{seconds}} s',
  waitsForCamera: 'Camera offline',
  then: ', then ',
  clips: '{{count}} clips',
  visitCameras: 'Cameras of this visit',
  noClip: 'No clip',
  damaged: 'Damaged',
  more: 'Show earlier events',
  kept: {
    camera: '{{name}} (unbound)',
    note_one: 'You unbound {{name}} and kept 1 event.',
    note_other: 'You unbound {{name}} and kept {{count}} events.',
    delete: 'Delete events',
    question: 'Delete the events of {{name}}?',
    why: 'All of them and their clips are erased for good.',
    deleted: 'The events of {{name}} were deleted'
  },
  timeline: {
    label: 'Timeline',
    count_zero: 'No events on this day',
    count_one: '1 event on this day',
    count_other: '{{count}} events on this day',
    hourCount_one: '1 event in the hour from {{time}}',
    hourCount_other: '{{count}} events in the hour from {{time}}',
    wholeDay: 'Whole day',
    position: '{{type}}, {{time}}',
    clockChange: 'The clocks change, so it has {{hours}} hours'
  },
  empty: {
    title: 'No events yet',
    description:
      'When a camera notices motion, a person or a sound, its clip appears here.',
    filteredTitle: 'No matching events',
    filteredDescription: 'Try another day, type or camera.',
    clear: 'Clear filters'
  },
  player: {
    label: 'Playback',
    clip: 'Clip',
    thumbnail: 'Picture of the event',
    choose: 'Choose an event',
    chooseDescription: 'Its clip plays here.',
    close: 'Close playback',
    download: 'Download clip',
    live: 'Live',
    snooze: 'Snooze',
    endSnooze: 'End snooze',
    saving: 'Saving the clip',
    uploading: 'The video is on its way, and plays here in a moment.',
    damaged: 'The clip is damaged on the server. A backup may still hold it.',
    waitsForCamera: 'The camera is offline. Its clip arrives when it is back.',
    failed: 'The clip could not be saved. Only this picture remains.',
    broken: 'The clip could not be played.',
    gone: 'This event is no longer available',
    goneDescription:
      'It was deleted or has expired, or its camera was removed or is no longer shared with you.'
  },
  deletion: {
    label: 'Delete event',
    question: 'Delete this event?',
    why: 'It is erased with its clip, for everyone and for good.',
    confirm: 'Delete',
    done: 'The event was deleted'
  },
  library: {
    saved: 'Saved to your photo library',
    downloaded: 'Saved to your downloads',
    denied: 'Allow access to your photos in the system settings to save this.',
    refused: 'The server could not provide this file. Try again.',
    failed:
      'The photo library did not accept the file. Check that the phone has free space.'
  }
}
