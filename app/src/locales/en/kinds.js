// For each of protocol's DETECTION_KINDS: its `name` on badges, filters and switches,
// its `noun` in a sentence, its `alert`, the `hint` under its switch, if it has one,
// and its `plural` in the choice of alerts, if it has a label.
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
    plural: 'People',
    alert: 'Person at {{camera}}',
    hint: 'People. With Motion off, pets and cars raise no alert.'
  },
  vehicle: {
    name: 'Vehicle',
    noun: 'Vehicle',
    plural: 'Vehicles',
    alert: 'Vehicle at {{camera}}'
  },
  animal: {
    name: 'Animal',
    noun: 'Animal',
    plural: 'Animals',
    alert: 'Animal at {{camera}}'
  },
  sound: {
    name: 'Sound',
    noun: 'Sound',
    plural: 'Sound',
    alert: 'Sound at {{camera}}',
    hint: 'Voices, barking and other noises above the usual level.'
  },
  unknown: { name: 'Event', noun: 'Event', alert: 'Event at {{camera}}' }
}
