html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color: #fff;
  font:
    16px system-ui,
    sans-serif;
}

video {
  display: block;
  width: 100%;
  height: 100%;
}

/* A picture that has stopped must not pass for the present. */
video:not([data-state='playing'], [data-state='connecting']) {
  opacity: 0.4;
}

nav {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 16px;
  background: #000a;
}

nav p {
  flex: 1;
  margin: 0;
}

nav button {
  min-width: 64px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid #94a3b8;
  border-radius: 4px;
  background: #1f2937;
  color: inherit;
  font: inherit;
}
