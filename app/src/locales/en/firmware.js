export default {
  title: 'Firmware {{version}}',
  upToDate: 'Up to date',
  available: 'Version {{version}} is available',
  downloading: 'Downloading {{version}}… {{progress}}%',
  installing: 'Installing {{version}}… {{progress}}%',
  done: 'Updated to {{version}}',
  failed: 'The update to {{version}} failed',
  unknown: 'The update to {{version}} is under way',
  needsOnline: 'The camera must be online to update.',
  progress: 'Update progress',
  update: 'Update'
}
