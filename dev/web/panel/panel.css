:root {
  color-scheme: light dark;
  background: light-dark(#eef1f7, #0b1020);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  margin: 0;
}

main {
  display: flex;
  box-sizing: border-box;
  justify-content: safe center;
  gap: 24px;
  height: 100vh;
  padding: 12px 24px;
}

.phone {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.phone .device-row,
aside header {
  justify-content: space-between;
  min-height: 34px;
}

.phone iframe {
  flex: 1;
  max-height: 844px;
  border: 8px solid light-dark(#1e293b, #475569);
  border-radius: 28px;
}

.phone[aria-current='true'] iframe {
  outline: 3px solid #f59e0b;
}

aside {
  flex: 0 0 420px;
  overflow-y: auto;
}

aside header {
  margin-bottom: 10px;
}

h1 {
  margin: 0;
  font-size: 18px;
}

.mail details {
  flex: 1;
}
