import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEFAULT_DETECTION } from './detection.js'
import { EventLabel, EventType, mainKind, outranks } from './kinds.js'

test('the table gives the types, labels and defaults of the API', () => {
  assert.deepEqual(EventType.options, ['motion', 'human', 'sound'])
  assert.deepEqual(EventLabel.options, ['person', 'vehicle', 'animal', 'sound'])
  assert.equal(
    EventType.safeParse('cat').error.issues[0].message,
    'The type is motion, human or sound.'
  )
  const { motion, human, sound } = DEFAULT_DETECTION
  assert.deepEqual([motion, human, sound], [true, true, false])
})

test('among the types, only a person outranks another', () => {
  const pairs = EventType.options.flatMap((type) =>
    EventType.options
      .filter((other) => outranks(type, other))
      .map((other) => `${type} > ${other}`)
  )
  assert.deepEqual(pairs, ['human > motion', 'human > sound'])
})

test('an event is named by its highest kind, and a label never hides a person', () => {
  const named = (type, ...labels) => mainKind({ type, labels })
  assert.equal(mainKind({ type: 'motion' }), 'motion')
  assert.equal(named('motion', 'sound'), 'motion')
  assert.equal(named('sound', 'sound', 'vehicle'), 'vehicle')
  assert.equal(named('human', 'animal', 'person', 'vehicle'), 'human')
  assert.equal(named('motion', 'parcel'), 'motion')
})
