import { Share } from 'react-native'

/** Whether `sendLink` only copies, for want of a share sheet. */
export const onlyCopies = false

// Android ignores `url`, and iOS would add it to the message a second time.
export const sendLink = (link) => Share.share({ message: link })
