// The browser app talks to the server that served it.
export const fixedOrigin = window.location.origin
