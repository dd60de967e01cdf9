import assert from 'node:assert/strict'
import test from 'node:test'
import { createUnsticker } from './skipping.js'

/** Where a video that stands at 4 s, with these ranges in hand, is a second later. */
function positionAfterStanding(state, ...ranges) {
  const video = {
    HAVE_FUTURE_DATA: 3,
    currentTime: 4,
    buffered: {
      length: ranges.length,
      start: (index) => ranges[index][0],
      end: (index) => ranges[index][1]
    },
    ...state
  }
  const unstick = createUnsticker(video)
  unstick(true, 0)
  unstick(false, 1000)
  return video.currentTime
}

test('a picture that stands with video in hand, or at a gap, skips to the present', () => {
  assert.equal(positionAfterStanding({ readyState: 3 }, [0, 6.2]), 6)
  assert.equal(positionAfterStanding({ readyState: 2 }, [0, 4], [5, 6.2]), 6)
  assert.equal(positionAfterStanding({ seeking: true }, [0, 3], [5, 6.2]), 6)
})

test('a skip never lands in a gap', () => {
  assert.equal(positionAfterStanding({ readyState: 2 }, [0, 4], [5, 5.1]), 4)
})

test('a picture that is paused, seeking or still decoding is left alone', () => {
  for (const state of [{ paused: true }, { seeking: true }, { readyState: 2 }])
    assert.equal(positionAfterStanding(state, [0, 6.2]), 4)
})
