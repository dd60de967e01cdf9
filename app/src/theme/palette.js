// name: [light, dark]
const COLORS = {
  page: ['#f3f4f6', '#000000'],
  card: ['#fafaf9', '#111827'],
  border: ['#e5e7eb', '#1e293b'],
  header: ['#ffffff', '#000000'],
  headerText: ['#4b5563', '#d1d5db'],
  sidebar: ['#f9fafb', '#000000'],
  selected: ['#e5e7eb', '#1f2937'],
  modal: ['#f5f5f5', '#111827'],
  backdrop: ['#00000080', '#000000b3'],
  signIn: ['#ffffff', '#0f172a'],

  heading: ['#262626', '#f5f5f5'],
  text: ['#525252', '#dbdbdb'],
  muted: ['#666666', '#a3a3a3'],
  link: ['#475569', '#cbd5e1'],

  primary: ['#64748b', '#94a3b8'],
  onPrimary: ['#ffffff', '#0f172a'],
  accent: ['#fbc658', '#fbc658'],
  onAccent: ['#0f172a', '#0f172a'],
  tab: ['#06b6d4', '#06b6d4'],
  inputBorder: ['#c4c4c4', '#525252'],
  focus: ['#334155', '#94a3b8'],
  badge: ['#e2e8f0', '#475569'],
  onBadge: ['#334155', '#f1f5f9'],

  online: ['#16a34a', '#16a34a'],
  offline: ['#a3a3a3', '#525252'],
  error: ['#b91c1c', '#f87171'],
  errorTint: ['#fef1f1', '#422b2b'],
  warning: ['#9a3412', '#fdba74'],
  warningTint: ['#fff4eb', '#412f23'],
  success: ['#166534', '#4ade80'],
  successTint: ['#edfcf2', '#1c2b21'],
  info: ['#075985', '#7dd3fc'],
  infoTint: ['#ebf8fe', '#1a282e'],

  // For video and what lies over it, in either scheme.
  black: ['#000000', '#000000'],
  white: ['#ffffff', '#ffffff'],
  slate: ['#334155', '#334155'],
  veil: ['#00000059', '#00000059'],
  scrim: ['#000000b3', '#000000b3']
}

const column = (index) =>
  Object.fromEntries(
    Object.entries(COLORS).map(([name, pair]) => [name, pair[index]])
  )

export const palette = { light: column(0), dark: column(1) }
