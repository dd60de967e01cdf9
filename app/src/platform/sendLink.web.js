export const onlyCopies = !navigator.share

export async function sendLink(url) {
  if (onlyCopies) return navigator.clipboard.writeText(url)
  await navigator.share({ url }).catch((error) => {
    // The person closed the sheet.
    if (error.name !== 'AbortError') throw error
  })
}
