export default {
  appName: 'Smart Camera',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  dot: {
    online: 'Online',
    noVideo: 'No video',
    off: 'Turned off',
    offline: 'Offline',
    unknown: 'Status unknown'
  },
  openSettings: 'Open system settings',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  unfinished: {
    date: 'Enter a whole date, with a year of four digits.',
    time: 'Enter a whole time.'
  },
  couldNotLoad: 'This could not be loaded',
  cameraGone: 'This camera is not available',
  goHome: 'Go to Home',
  errors: {
    offline:
      'The server cannot be reached. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    invalid:
      'The app did not understand the server’s answer. Update both to the same version.',
    unknown: 'Something went wrong. Try again.',
    storage:
      'This device could not save your sign-in and preferences. Free some space.',
    noCamera: 'It was removed, or is no longer shared with you.'
  }
}
