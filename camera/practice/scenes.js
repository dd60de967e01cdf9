/**
 * What each practice camera sees. Pictures are files in pictures/. A `visitor`
 * crosses at height `y` now and then. The `resident` circles its spot all the time,
 * to show that the picture is live, and is too small to count as motion.
 */
export const SCENES = [
  {
    backdrop: 'porch',
    visitor: { picture: 'cat', y: 530, bounce: 4 },
    resident: { picture: 'butterfly', x: 400, y: 300 }
  },
  {
    backdrop: 'garden',
    visitor: { picture: 'dog', y: 510, bounce: 12 },
    resident: { picture: 'butterfly', x: 620, y: 310 }
  },
  {
    backdrop: 'lounge',
    visitor: { picture: 'train', y: 560, bounce: 0 },
    resident: { picture: 'fish', x: 1078, y: 372 }
  },
  {
    backdrop: 'drive',
    visitor: { picture: 'van', y: 430, bounce: 1 },
    resident: { picture: 'butterfly', x: 500, y: 256 }
  }
]

/** The scene that a source such as `practice:1` names; undefined for any other source. */
export const sceneOf = (source) =>
  SCENES[/^practice:(\d)$/.exec(source)?.[1] - 1]
