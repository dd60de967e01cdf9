import { layOut } from 'src/components/MultiView/layout'

const UPRIGHT = { width: 390, height: 700 }
const SIDEWAYS = { width: 790, height: 390 }
const four = (aspect) => Array(4).fill(aspect)

test.each([
  ['wide pictures on an upright phone', UPRIGHT, four(16 / 9), 1, 172],
  ['wide pictures on a phone on its side', SIDEWAYS, four(16 / 9), 2, 193],
  ['tall pictures on an upright phone', UPRIGHT, four(9 / 16), 2, 343],
  ['one picture', SIDEWAYS, [16 / 9], 1, 390]
])('%s take the room', (_, room, aspects, columns, height) => {
  expect(layOut(room, aspects)).toMatchObject({
    columns,
    tiles: aspects.map(() => ({ height }))
  })
})

test('two by two can be asked for', () => {
  expect(layOut(UPRIGHT, four(16 / 9), { alwaysGrid: true })).toMatchObject({
    columns: 2,
    cellWidth: 193
  })
})
