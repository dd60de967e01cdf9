import { Share } from 'react-native'
import { sendLink } from 'src/platform/sendLink'

test("a link goes to the system's share sheet as its message", async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' })
  await sendLink('https://home.test/welcome?invitation=abc')
  expect(share).toHaveBeenCalledWith({
    message: 'https://home.test/welcome?invitation=abc'
  })
})
