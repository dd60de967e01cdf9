// How a page talks to the app around it: a WebView on phones, a frame of the same origin in a browser.
export const embedded = !!window.ReactNativeWebView || window.parent !== window

export function send(message) {
  const text = JSON.stringify(message)
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text)
  else if (embedded) window.parent.postMessage(text, location.origin)
}

export function onMessage(handler) {
  function receive({ data, source, origin }) {
    const fromApp = window.ReactNativeWebView
      ? !source
      : embedded && source === window.parent && origin === location.origin
    if (fromApp && typeof data === 'string') handler(JSON.parse(data))
  }
  // Android dispatches at the document, without bubbling.
  window.addEventListener('message', receive, { capture: true })
}
