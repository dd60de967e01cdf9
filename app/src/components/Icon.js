import { useColors } from 'src/theme'

export default function Icon({
  as: Glyph,
  size = 20,
  color = 'text',
  ...props
}) {
  const colors = useColors()
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      style={{ flexShrink: 0 }}
      {...props}
    />
  )
}
