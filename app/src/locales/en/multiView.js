export default {
  title: 'Multi-View',
  show: 'Cameras to show',
  all: 'All cameras',
  byHand: 'Chosen by hand',
  choose: 'Choose cameras',
  chooseHelp: 'Four cameras play at a time. More come in pages.',
  empty: 'No cameras to show',
  emptyHelp: 'Pick a group that has cameras, or choose some by hand.',
  open: 'Open {{name}}',
  page: 'Page {{page}} of {{pages}}',
  shortPage: '{{page}}/{{pages}}',
  column: 'Larger',
  grid: 'Grid',
  previous: 'Previous page',
  next: 'Next page'
}
