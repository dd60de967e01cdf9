import { fireEvent, render, screen } from '@testing-library/react-native'
import Slider from 'src/platform/Slider'

jest.mock('src/theme', () => ({ TOUCH_SIZE: 44, useColors: () => ({}) }))

/** `send` plays an event of the native view to the library's own JavaScript. */
function show() {
  const [onSlide, onChange] = [jest.fn(), jest.fn()]
  render(<Slider label="Volume" value={50} {...{ onSlide, onChange }} />)
  const send = (name, value) =>
    fireEvent(screen.getByLabelText('Volume'), `onRNCSlider${name}`, {
      nativeEvent: { value }
    })
  return { send, onSlide, onChange }
}

test('a finger changes the value when it lets go', () => {
  const { send, onSlide, onChange } = show()
  send('SlidingStart', 50)
  send('ValueChange', 60)
  send('ValueChange', 70)
  send('SlidingComplete', 70)
  expect(onSlide.mock.calls).toEqual([[60], [70]])
  expect(onChange.mock.calls).toEqual([[70]])
})

test('a screen reader changes it with each step', () => {
  const { send, onChange } = show()
  send('ValueChange', 55)
  expect(onChange.mock.calls).toEqual([[55]])
})
