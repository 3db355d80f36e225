html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

.date-time-input {
  padding: 16px;
  border: 1px solid;
  border-radius: 4px;
  outline: none;
  direction: ltr;
  font:
    700 26px Rubik,
    sans-serif;
}

.rich-text-input {
  box-sizing: border-box;
  height: 260px;
  padding: 12px;
  overflow-y: auto;
  border: 1px solid;
  border-radius: 4px;
  font:
    15px/22px Rubik,
    sans-serif;
}
.rich-text-input > :first-child {
  margin-top: 0;
}
.rich-text-input h2 {
  font-size: 18px;
}

.system-dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: 640px;
  margin-bottom: 0;
  padding: 16px;
  border: 0;
  border-radius: 4px 4px 0 0;
  background: #fff;
  color: #1f2937;
  font:
    15px Rubik,
    sans-serif;
}
.system-dialog::backdrop {
  background: rgb(5 7 10 / 60%);
}
.system-dialog > * {
  margin: 0;
  overflow-wrap: anywhere;
}
.system-dialog h2 {
  font-size: 18px;
}
.system-dialog :is(pre, iframe, a, button) {
  border: 1px solid #e5e7eb;
  border-radius: 4px;
}
.system-dialog pre {
  max-height: 50vh;
  padding: 12px;
  overflow: auto;
  background: #f3f4f6;
  font: inherit;
  white-space: pre-wrap;
}
.system-dialog iframe {
  height: 55vh;
  padding: 12px;
}
.system-dialog :is(a, button) {
  padding: 14px;
  background: none;
  color: #b84a0c;
  font:
    700 15px Rubik,
    sans-serif;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
