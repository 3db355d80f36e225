:root {
  color-scheme: light dark;
  --card: light-dark(#fff, #151921);
  --border: light-dark(#d1d5db, #2a3342);
  --muted-text: light-dark(#5b6472, #94a3b8);
  --accent-text: light-dark(#b84a0c, #e46a23);
}

/* In a narrow window the panel wraps to below the app. */
body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 24px;
  min-height: 100dvh;
  margin: 0;
  background: light-dark(#f3f4f6, #1c222d);
  font:
    14px system-ui,
    sans-serif;
}
iframe {
  width: min(390px, 100vw);
  height: min(844px, 100dvh);
  border: 0;
  outline: 1px solid var(--border);
  background: var(--card);
}
aside {
  box-sizing: border-box;
  width: min(390px, 100vw);
  min-height: min(844px, 100dvh);
  padding: 16px;
}
h1 {
  margin: 0;
  font-size: 19px;
}
h2 {
  margin: 20px 0 8px;
  color: var(--muted-text);
  font-size: 12px;
  text-transform: uppercase;
}
label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  accent-color: var(--accent-text);
}
.actions {
  display: flex;
  gap: 4px;
}
.actions > *,
li {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: var(--card);
}
.actions > * {
  flex: auto;
  color: var(--accent-text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
ul {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
}
ul:empty::before {
  content: 'Sign-in codes appear here.';
  color: var(--muted-text);
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  overflow-wrap: anywhere;
}
li strong {
  font: 700 20px monospace;
  user-select: all;
}
li p {
  width: 100%;
  margin: 4px 0 0;
  color: var(--muted-text);
  unicode-bidi: plaintext;
}
