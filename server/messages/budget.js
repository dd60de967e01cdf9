const DAY_MS = 86_400_000

// Each kind has its own share of the day's mails, so a windy tree cannot use up the others'.
const KINDS = {
  ordinary: { share: 0.45, burst: 10 },
  urgent: { share: 0.35, burst: 20 },
  codes: { share: 0.2, burst: 40 }
}

/**
 * One person's allowance of a kind of mail: a burst, then one mail at an even pace, so that
 * it lasts through any 24 hours. Its only state is `fullAt`, when it will have refilled.
 */
export function allowance(kind, dailyLimit, people = 1) {
  const perDay = Math.max(
    1,
    Math.floor((dailyLimit * KINDS[kind].share) / people)
  )
  const burst = Math.max(1, Math.min(KINDS[kind].burst, Math.floor(perDay / 2)))
  const gapMs = Math.ceil(DAY_MS / (perDay - burst + 1))
  return {
    readyAt: (fullAt) => fullAt - (burst - 1) * gapMs,
    /** The new `fullAt` after one mail. */
    spend: (fullAt, now) => Math.max(fullAt, now) + gapMs
  }
}
