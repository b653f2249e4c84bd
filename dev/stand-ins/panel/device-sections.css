.device-section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid rgb(128 128 128 / 30%);
  border-radius: 12px;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.device-section > summary {
  font-weight: 700;
  cursor: pointer;
}

.device-section > :not(summary) {
  margin: 10px 0 0;
}

.device-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
}

.device-row label {
  display: inline-flex;
  align-items: center;
  gap: 6px;
}

.device-row :is(button, select, input[type='text']) {
  padding: 5px 10px;
  border: 1px solid rgb(128 128 128 / 60%);
  border-radius: 8px;
  font: inherit;
}

.device-log {
  max-height: 360px;
  padding: 0;
  overflow: auto;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.device-log li {
  padding: 8px 0;
  border-top: 1px solid rgb(128 128 128 / 30%);
}

.device-log img {
  display: block;
  width: 220px;
}

/* column-reverse keeps the scroll position at the newest line. */
.printer-output {
  display: flex;
  flex-direction: column-reverse;
  max-height: 420px;
  overflow: auto;
}

.printer-paper {
  box-sizing: content-box;
  width: max-content;
  min-width: 32ch;
  padding: 12px;
  border: 1px solid #d9d6cc;
  background: #fffdf6;
  color: #1c1c22;
  font: 11px/14px monospace;
  white-space: pre;
}

.printer-paper div {
  height: 14px;
}

.printer-paper .double-height {
  margin-bottom: 14px;
  transform: scaleY(2);
  transform-origin: top;
}

.printer-paper hr {
  margin: 0 -12px 12px;
  border: 0;
  border-top: 2px dashed #c2410c;
}
