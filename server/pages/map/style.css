html,
body,
main {
  height: 100%;
  margin: 0;
}

.pin {
  position: absolute;
  transform: translate(-50%, -50%);
  min-width: 44px;
  height: 44px;
  padding: 0 10px;
  border: 2px solid var(--on-pin);
  border-radius: 22px;
  background: var(--pin);
  color: var(--on-pin);
  font:
    700 14px system-ui,
    sans-serif;
  white-space: nowrap;
  box-shadow: 0 2px 6px #0005;
  cursor: pointer;
}

.cluster {
  border: 4px solid var(--pin);
  background: var(--on-pin);
  color: var(--pin);
}
