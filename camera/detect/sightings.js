import { outranks } from '#protocol'
import { fit, overlap, sidesCutOff } from './boxes.js'
import { SENSITIVITY } from './sensitivity.js'

// A figure counts only where something moved, which keeps posters, coats on hooks
// and people outside the zones from alerting.
const MIN_OVERLAP = 0.4
// A patch this many times the figure's size is something else, such as a lorry passing a hydrant.
const MAX_PATCH_SIZE = 8
// Much can move in front of a parked car. So a vehicle must have the shape of a recent patch.
const VEHICLE = { fit: 0.35, withinMs: 500 }
// Boxes that fit this well are two opinions about one thing.
const SAME_THING = 0.4
// A person or an animal needs this much more score in a close-up, which lacks the
// surroundings. A person needs as much again where the model lately saw an animal.
const DOUBT = 0.1
const ANIMAL_MS = 10_000
// An animal that is partly out of the picture must fill this share of it.
const MIN_CUT_OFF_ANIMAL = 0.15
// A sighting is confirmed by one in this many inferences before it.
const REMEMBERED = 2
// A person with this much more score than is needed is confirmed at first sight.
const CERTAINTY = 0.25

const isSameThing = (a, b) => fit(a, b) >= SAME_THING

const couldBeOf = (patch, figure) =>
  overlap(figure, patch) >= MIN_OVERLAP &&
  patch.w * patch.h <= MAX_PATCH_SIZE * figure.w * figure.h

/** The top of a head that enters at the picture's edge looks like fur. */
const isDoubtfulAnimal = (figure) =>
  figure.kind === 'animal' &&
  sidesCutOff(figure) > 0 &&
  figure.w * figure.h < MIN_CUT_OFF_ANIMAL

/** Weighs what the model finds in one camera's frames, and says which kinds are really there. */
export function createSightings({ sensitivity }) {
  const { scores } = SENSITIVITY[sensitivity]
  let history = []
  let animals = []

  function neededScore(figure, view) {
    if (figure.kind === 'vehicle') return scores.vehicle
    const doubts = [
      view.w * view.h < 1,
      figure.kind === 'human' &&
        animals.some((animal) => isSameThing(animal, figure))
    ]
    return scores[figure.kind] + DOUBT * doubts.filter(Boolean).length
  }

  /** The patches that are this vehicle's own movement, and not that of a figure in front of it. */
  const patchesOfVehicle = (vehicle, figures, patches, at) =>
    patches.filter(
      (patch) =>
        at - patch.at <= VEHICLE.withinMs &&
        fit(vehicle, patch) >= VEHICLE.fit &&
        !figures.some(
          (other) =>
            outranks(other.kind, 'vehicle') &&
            fit(other, patch) > fit(vehicle, patch)
        )
    )

  /**
   * A person is confirmed by any earlier sighting. An animal must have been seen at the same
   * place, or be on the move, since each passing moth looks like a bird. A vehicle must be on the move.
   */
  function isConfirmed(figure, earlier, ownPatches) {
    const same = earlier.filter(({ kind }) => kind === figure.kind)
    if (!same.length) return false
    if (figure.kind === 'human' || ownPatches.some(({ moving }) => moving))
      return true
    return (
      figure.kind === 'animal' &&
      same.some((other) => isSameThing(other, figure))
    )
  }

  /**
   * Takes the figures of one inference, and the recent patches. It gives the best figure of
   * each kind that is `confirmed`, of each that is `seen` at all, and the likeliest `candidate` person.
   */
  function add(figures, { at, view, patches }) {
    const patchesOf = (figure) =>
      figure.kind === 'vehicle'
        ? patchesOfVehicle(figure, figures, patches, at)
        : patches.filter((patch) => couldBeOf(patch, figure))
    const moved = figures.filter(
      (figure) => patchesOf(figure).length > 0 && !isDoubtfulAnimal(figure)
    )
    animals = [
      ...animals.filter((animal) => at - animal.at < ANIMAL_MS),
      ...moved
        .filter(({ kind }) => kind === 'animal')
        .map((animal) => ({ ...animal, at }))
    ]
    // The figures come likeliest first, so the first opinion of each thing stands, unless a
    // later one says that it is a person.
    const seen = []
    for (const figure of moved) {
      const isSettled = seen.some(
        (other) =>
          other.kind === figure.kind ||
          (isSameThing(other, figure) && figure.kind !== 'human')
      )
      if (!isSettled && figure.score >= neededScore(figure, view))
        seen.push(figure)
    }
    const isCertain = (figure) =>
      figure.kind === 'human' &&
      figure.score >= neededScore(figure, view) + CERTAINTY
    const confirmed = seen.filter(
      (figure) =>
        isCertain(figure) ||
        isConfirmed(figure, history.flat(), patchesOf(figure))
    )
    history = [...history, seen].slice(-REMEMBERED)
    return {
      confirmed,
      seen,
      candidate: moved.find(({ kind }) => kind === 'human')
    }
  }

  return { add, forget: () => (history = []) }
}
