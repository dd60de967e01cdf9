import { replyTag, serialOf } from 'protocol'

/*
 * All that Add Camera, Change Wi-Fi and New Router know. `step` is one of:
 *
 *   method    choosing QR code, sound or Bluetooth
 *   scan      choosing a Bluetooth camera
 *   form      typing the Wi-Fi details; a `failure` returns here
 *   starting  fetching a pairing, and sealing the message
 *   waiting   sending it, and collecting the cameras' answers
 *   adding    binding the cameras whose status is `adding`
 *   done      every camera that was wanted has the status `added`
 *
 * An answer is `{tag, status, serial, cameraId, error}`. Its status is what the camera said
 * (`heard`, or a failure), or what the server did: `connected`, `adding`, `unsure` (the reply
 * to the bind was lost), `added` or `rejected`.
 */

/** The tag of an answer over Bluetooth, which can only be from the chosen camera. */
export const ANY_CAMERA = ''
/** Choices beside a greeting's public key: a camera that the home knows, and a typed setup code. */
export const ENROLLED = 'enrolled'
export const BY_CODE = 'code'

const MAX_GREETINGS = 20
// A walk follows the pairings of its last three minutes.
const MAX_PAIRINGS = 7
const FAILURES = ['not-found', 'wrong-password', 'unreachable', 'refused']

export const isOnOwnWifi = (camera) =>
  !camera.shared && !camera.revoked && camera.capabilities.wifi

export const hasFailed = ({ status }) =>
  FAILURES.includes(status) || status === 'rejected'
export const withStatus = (answers, ...statuses) =>
  answers.filter(({ status }) => statuses.includes(status))

/** `moving` lists the serials of owned cameras that change network. `resumed` is a stored `pendingSetup`. */
export function initialState({ moving = null, walk = false, resumed }) {
  const start = {
    moving,
    walk,
    step: 'method',
    way: null, // {method, practice, device}
    greetings: [],
    greetingsAreNew: false,
    chosen: null,
    failure: null, // {reason, error}
    attempt: null, // {pairings, sealed, serial, server, several, deadline}
    tone: 'playing', // or stopped, ended, failed, offline
    answers: []
  }
  if (walk) {
    const answers = resumed?.answers ?? []
    return { ...start, step: 'form', way: { method: 'sound' }, answers }
  }
  if (!resumed) return start
  const { method, token, several, serial, deadline } = resumed
  const attempt = { pairings: [{ token }], several, serial, deadline }
  return { ...start, step: 'waiting', way: { method }, attempt }
}

/** Whom the next message is for; null while the person has yet to choose among several. */
export function recipientOf({ chosen, greetings }) {
  if (chosen || greetings.length > 1) return chosen
  return greetings[0] ?? ENROLLED
}

/** Whether another message can go out unasked: no greeting has changed whom it would be for. */
export const isSameRecipient = ({ chosen, greetings, attempt }) =>
  Boolean(chosen) || greetings.length === (attempt?.serial ? 1 : 0)

export const nameOfKey = (publicKey) => replyTag(serialOf(publicKey))

/** Whether the person picks among the cameras that answer. */
export const isChoosing = ({ moving, attempt, answers }) =>
  !moving && (attempt.several || answers.length > 1)

/** Whether the tone is wanted. It ends at the first answer, unless it is meant for more cameras. */
export const wantsTone = ({ step, way, walk, attempt, answers }) =>
  step === 'waiting' &&
  way.method === 'sound' &&
  Boolean(attempt.sealed) &&
  (walk || attempt.several || !answers.length)

const fail = (state, failure) => ({
  ...state,
  step: 'form',
  failure,
  attempt: null,
  answers: state.walk ? withStatus(state.answers, 'added') : []
})

// Rows keep their places as cameras connect.
const withAnswers = (state, answers) => ({
  ...state,
  answers: [...answers].sort((a, b) => a.tag.localeCompare(b.tag))
})

/** Moves on from `waiting` where the answers leave nothing for the person to decide. */
function conclude(state) {
  const { step, walk, moving, answers, tone } = state
  if (step !== 'waiting' || !answers.length) return state
  const added = withStatus(answers, 'added')
  if (walk) {
    if (added.length === moving.length) return { ...state, step: 'done' }
    // Once one camera has joined, the password is right, and another's trouble is its own.
    const isWrong =
      !added.length && withStatus(answers, 'wrong-password').length
    return isWrong ? fail(state, { reason: 'wrong-password' }) : state
  }

  const [first] = answers
  if (answers.every(hasFailed) && !(wantsTone(state) && tone === 'playing')) {
    const { status, error } = first
    const { server } = state.attempt
    return fail(state, { reason: error ? 'server' : status, error, server })
  }
  if (isChoosing(state)) return state
  if (added.length) return { ...state, step: 'done' }
  if (first.status !== 'connected') return state
  return { ...state, step: 'adding', answers: [{ ...first, status: 'adding' }] }
}

const expectedSerials = ({ moving, attempt }) =>
  moving ?? (attempt.serial ? [attempt.serial] : null)

function withReply(state, { tag, status, ownedSerials }) {
  const names = (serial) => replyTag(serial) === tag
  const isWanted =
    expectedSerials(state)?.some(names) ?? !ownedSerials.some(names)
  if (tag !== ANY_CAMERA && !isWanted) return state
  const known = state.answers.find(
    (answer) => answer.tag === tag || tag === ANY_CAMERA
  )
  // The server knows better. And replies repeat, so a late "heard" must not hide a failure.
  if (known && (known.serial || status === 'heard' || status === known.status))
    return state
  const others = state.answers.filter((answer) => answer !== known)
  return withAnswers(state, [...others, { tag, status }])
}

function withReport(state, { cameras, ownedSerials }) {
  const isWanted = ({ serial, cameraId }) =>
    expectedSerials(state)?.includes(serial) ??
    (cameraId || !ownedSerials.includes(serial))
  const settled = withStatus(state.answers, 'added', 'rejected')
  const reported = cameras.filter(isWanted).map(({ serial, cameraId }) => ({
    tag: replyTag(serial),
    status: cameraId ? 'added' : 'connected',
    serial,
    cameraId
  }))
  const known = [...settled, ...reported].filter(
    ({ serial }, index, all) =>
      index === all.findIndex((other) => other.serial === serial)
  )
  const onlyHeard = state.answers.filter(
    ({ tag, serial }) =>
      !serial &&
      !known.some((answer) => answer.tag === tag || tag === ANY_CAMERA)
  )
  return withAnswers(state, [...known, ...onlyHeard])
}

/** The 120 seconds are over, or the pairing's life is. */
function timeUp(state, { expired, serverSilent }) {
  const { answers } = state
  if (serverSilent)
    // A bind whose reply was lost may have worked, and only the server can say.
    return fail(state, {
      reason: withStatus(answers, 'unsure').length ? 'unsure' : 'serverGone'
    })
  const canAdd = withStatus(answers, 'connected', 'unsure').length > 0
  if (canAdd && !expired) return state
  if (withStatus(answers, 'added').length) return { ...state, step: 'done' }
  if (canAdd) return fail(state, { reason: 'expired' })
  return fail(state, { reason: answers.length ? 'stalled' : 'timeout' })
}

const whileWaiting = (change) => (state, action) =>
  state.step === 'waiting' ? conclude(change(state, action)) : state

const ACTIONS = {
  choseWay: (state, { way }) => ({
    ...fail(state, null),
    way,
    step: way.method === 'bluetooth' && !way.device ? 'scan' : 'form'
  }),
  wentBack: (state) =>
    state.attempt || state.step === 'starting'
      ? fail(state, null)
      : { ...state, step: 'method', way: null, failure: null },

  greeted: (state, { publicKey }) =>
    state.greetings.includes(publicKey) ||
    state.greetings.length >= MAX_GREETINGS
      ? state
      : {
          ...state,
          greetings: [...state.greetings, publicKey],
          greetingsAreNew: true
        },
  sawGreetings: (state) => ({ ...state, greetingsAreNew: false }),
  choseCamera: (state, { chosen }) => ({ ...state, chosen }),

  starting: (state, { way }) => ({
    ...fail(state, state.failure),
    step: 'starting',
    way
  }),
  started: (state, { pairing, ...attempt }) => ({
    ...state,
    step: state.step === 'starting' ? 'waiting' : state.step,
    failure: null,
    tone: 'playing',
    attempt: {
      ...attempt,
      pairings: [pairing, ...(state.attempt?.pairings ?? [])].slice(
        0,
        MAX_PAIRINGS
      )
    }
  }),
  failed: (state, { reason, error }) =>
    fail(state, reason ? { reason, error } : null),

  toneChanged: whileWaiting((state, { tone }) => ({ ...state, tone })),
  replied: whileWaiting(withReply),
  reported: whileWaiting(withReport),
  timeUp: whileWaiting(timeUp),
  // Once the camera has the message, it can finish without the link.
  lostLink: whileWaiting((state) =>
    state.answers.length ? state : fail(state, { reason: 'link' })
  ),

  confirmed: (state, { serials }) => ({
    ...state,
    step: serials.length ? 'adding' : 'done',
    answers: state.answers.map((answer) =>
      serials.includes(answer.serial) ? { ...answer, status: 'adding' } : answer
    )
  }),
  bound(state, { results }) {
    if (state.step !== 'adding') return state
    const answers = state.answers.map((answer) => ({
      ...answer,
      ...results[answer.serial]
    }))
    return Object.values(results).every(({ status }) => status === 'added')
      ? { ...state, step: 'done', answers }
      : conclude({ ...state, step: 'waiting', answers })
  }
}

export const setupReducer = (state, action) =>
  ACTIONS[action.type](state, action)
