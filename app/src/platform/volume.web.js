// A page can neither read nor change the volume.
export const readVolume = null
export const raiseVolume = null
