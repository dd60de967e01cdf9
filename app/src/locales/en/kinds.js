// For each of protocol's DETECTION_KINDS: its `name` on badges, filters and switches,
// its `noun` in a sentence, its `alert`, and the `hint` under its switch, if it has one.
export default {
  motion: {
    name: 'Motion',
    noun: 'Motion',
    alert: 'Motion at {{camera}}',
    hint: 'Anything that moves, including pets and cars.'
  },
  human: {
    name: 'Human',
    noun: 'Person',
    alert: 'Person at {{camera}}',
    hint: 'People. With Motion off, pets and cars raise no alert.'
  },
  vehicle: { name: 'Vehicle', noun: 'Vehicle', alert: 'Vehicle at {{camera}}' },
  animal: { name: 'Animal', noun: 'Animal', alert: 'Animal at {{camera}}' },
  sound: {
    name: 'Sound',
    noun: 'Sound',
    alert: 'Sound at {{camera}}',
    hint: 'Voices, barking and other noises above the usual level.'
  },
  unknown: { name: 'Event', noun: 'Event', alert: 'Event at {{camera}}' }
}
