:root {
  --page: #fff;
  --header: #0458ab;
  --card: #f5f5f5;
  --accent: #0458ab;
  --on-accent: #fff;
  --text: #333;
  --danger: #b3261e;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #112a4a;
    --header: #0a1c30;
    --card: #1e3a5f;
    --accent: #a1c6ea;
    --on-accent: #0a1c30;
    --text: #fff;
    --danger: #ffa39b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

header,
main,
form {
  padding: 12px max(16px, 50% - 340px);
}

header {
  background: var(--header);
  color: #fff;
  font-size: 14px;
}

h1 {
  font-size: 18px;
  font-weight: 700;
}

/* Reversed, it scrolls from the bottom: the keyboard and earlier messages leave the newest in view. */
main {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}

ol {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0;
  list-style: none;
}

ol:not(:empty) + p {
  display: none;
}

main > p {
  margin: auto;
  text-align: center;
}

li {
  max-width: 85%;
  padding: 8px 12px;
  border-radius: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.theirs {
  align-self: start;
  background: var(--card);
}

.mine {
  align-self: end;
  background: var(--accent);
  color: var(--on-accent);
}

time {
  font-size: 12px;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  border-top: 1px solid #7b879455;
}

output {
  width: 100%;
  color: var(--danger);
  font-size: 14px;
}

textarea {
  flex: 1;
  min-width: 0;
  max-height: 30dvh;
  padding: 10px 12px;
  border: 1px solid #7b8794;
  border-radius: 8px;
  background: none;
  color: inherit;
  resize: none;
  field-sizing: content;
}

button {
  min-height: 44px;
  padding: 0 20px;
  border: 0;
  border-radius: 8px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

button:disabled {
  opacity: 0.5;
}
