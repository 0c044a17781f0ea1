.case {
  position: relative;
  padding: 10px;
  border-radius: 50px;
  background: black;
  box-shadow:
    0 0 0 3px var(--line),
    0 24px 60px var(--scrim);
}

.screen {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 40px;
  text-align: start;
  user-select: none;
}

/* Android's system font, so that lines break as on a device, whatever the computer has. */
.page .screen * {
  font-family: Roboto_400Regular, sans-serif;
  scrollbar-width: none;
}

.screen[data-lit='false'],
.screen[data-lit='false'] * {
  visibility: hidden !important;
}

.pulse {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  box-shadow:
    0 0 0 4px var(--accent),
    0 0 44px 10px var(--accent);
  opacity: 0;
  pointer-events: none;
  will-change: opacity;
}

.watch {
  display: grid;
  place-items: center;
  height: 480px;
  margin: 16px 0 8px;
  background: linear-gradient(transparent, var(--line) 22% 78%, transparent) center / 132px 100%
    no-repeat;
}

.watch .case {
  padding: 14px;
  border-radius: 30px;
}

.watch .screen {
  border-radius: 12px;
}

.watch[data-round='true'] :is(.case, .screen) {
  border-radius: 50%;
}

/* The crown, and the phone's camera. */
.case::after {
  position: absolute;
  content: '';
  pointer-events: none;
}

.watch .case::after {
  top: calc(50% - 19px);
  right: -12px;
  width: 10px;
  height: 38px;
  border-radius: 0 5px 5px 0;
  background: repeating-linear-gradient(var(--inkSoft) 0 1px, var(--line) 1px 4px);
}

.phone .case::after {
  top: 20px;
  left: calc(50% - 44px);
  width: 88px;
  height: 22px;
  border-radius: 11px;
  background: black;
}

.phone .screen {
  max-height: max(600px, 100vh - 56px);
}

.banner {
  position: absolute;
  inset: 50px 22px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--line);
  box-shadow: 0 8px 24px var(--scrim);
}

.banner strong {
  display: block;
}

.banner button {
  flex: none;
}

.time-field {
  flex: none;
  height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  font:
    15px system-ui,
    sans-serif;
}
