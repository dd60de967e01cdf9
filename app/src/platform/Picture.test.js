import { render, screen } from '@testing-library/react-native'
import Picture from 'src/platform/Picture'

test('a picture is kept in memory only, and reports its size or its failure', () => {
  const [uri, onSize, onError] = [
    'https://home.test/a.jpg',
    jest.fn(),
    jest.fn()
  ]
  render(<Picture {...{ uri, onSize, onError }} />)
  const { props } = screen.root
  expect(props).toMatchObject({
    source: { uri },
    cachePolicy: 'memory',
    onError
  })
  props.onLoad({ source: { width: 640, height: 360 } })
  expect(onSize).toHaveBeenCalledWith({ width: 640, height: 360 })
})
