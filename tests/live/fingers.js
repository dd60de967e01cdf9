// Real touches, which Playwright has only for taps.
const STEPS = 6

/** `move(...fingers)` puts fingers down and moves each along `[fromX, fromY, toX, toY]`; `lift()` takes them off. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page)
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  const lift = () => send('touchEnd', [])

  async function move(...fingers) {
    const pointsAt = (part) =>
      fingers.map(([x, y, toX, toY], id) => ({
        id,
        x: x + (toX - x) * part,
        y: y + (toY - y) * part
      }))
    await send('touchStart', pointsAt(0))
    for (let step = 1; step <= STEPS; step++)
      await send('touchMove', pointsAt(step / STEPS))
  }

  return {
    move,
    lift,
    stroke: (...fingers) => move(...fingers).then(lift),
    /** Sent in one go, so that a busy machine cannot come between the taps. */
    doubleTap: (x, y) =>
      Promise.all(
        [0, 1].flatMap(() => [send('touchStart', [{ x, y }]), lift()])
      )
  }
}
