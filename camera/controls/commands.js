/** Answers the server's requests for a snapshot and a restart. */
export function answerCommands({ link, media, controls, restart }) {
  // socket.io passes the acknowledgement last, after a message if there is one.
  async function onSnapshot(...args) {
    const answer = await media.snapshot({}).then(
      (jpeg) => ({ jpeg }),
      (error) => ({ error: error.message })
    )
    args.at(-1)(answer)
  }

  /** An IP camera that has a restart of its own is restarted too. */
  async function onRestart(...args) {
    try {
      await controls?.restart()
    } catch (error) {
      return args.at(-1)({ error: error.message })
    }
    args.at(-1)({})
    restart()
  }

  link.socket.on('snapshot', onSnapshot).on('restart', onRestart)
  return {
    stop: () =>
      link.socket.off('snapshot', onSnapshot).off('restart', onRestart)
  }
}
