import { fileName } from 'src/platform/fileName'

test.each([
  ["Nana's Porch.MP4", 'video', "Nana's Porch.mp4"],
  ['../../etc/passwd', 'photo', 'etc passwd.jpg'],
  ['a:b\n100%?', 'photo', 'a b 100.jpg'],
  ['///', 'video', 'video.mp4'],
  ['🐕'.repeat(100), 'video', `${'🐕'.repeat(60)}.mp4`]
])('%j becomes a safe file name', (name, kind, expected) => {
  expect(fileName(name, kind)).toBe(expected)
})
