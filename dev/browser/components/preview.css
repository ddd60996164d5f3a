/* The dev tools around the app. The app's own styles come from src/theme. */
.dev-ui {
  color-scheme: dark;
  color: #f4f6fb;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.dev-ui h2 {
  font-size: 16px;
  font-weight: 600;
}
.dev-ui p,
.dev-ui li {
  color: #a6b0c3;
  font-size: 12px;
  overflow-wrap: anywhere;
}
.dev-ui a {
  color: #3cbcfa;
}
.dev-ui button,
.dev-ui select {
  padding: 8px 12px;
  border-radius: 10px;
  background: #2d3544;
  cursor: pointer;
}
.dev-ui button:disabled {
  opacity: 0.45;
  cursor: default;
}
.dev-ui button.dev-primary {
  background: #3cbcfa;
  color: #06202f;
  font-weight: 600;
}

#root:has(> .dev-notice) {
  flex-direction: column;
}
.dev-notice {
  padding: 8px 16px;
  background: #ffae5c;
  color: #06202f;
  font:
    12px/1.4 system-ui,
    sans-serif;
}

.dev-desktop {
  display: grid;
  flex: 1;
  grid-template: 100% / 1fr auto minmax(300px, 1fr);
  gap: 24px;
  align-items: center;
  padding: 12px;
  background: #1b2029;
}
.dev-phone {
  grid-column: 2;
  display: grid;
  place-items: center;
  height: min(848px, 100%);
  padding: 14px 0;
  overflow: hidden;
  border: 2px solid #3a4354;
  border-radius: 36px;
  background: #0a0c11;
  grid-template: 100% / 390px;
}
.dev-phone iframe {
  width: 100%;
  height: 100%;
}

.dev-menu {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 300px;
  max-height: 100%;
  overflow-y: auto;
}
.dev-menu h2:not(:first-child) {
  margin-top: 12px;
}
.dev-menu label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}
.dev-menu select {
  width: 160px;
  padding: 6px 8px;
}
.dev-menu-actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.dev-picker {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 92%;
  max-height: none;
  margin: auto 0 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: 24px 24px 0 0;
  background: #161a22;
}
.dev-picker::backdrop {
  background: rgb(0 0 0 / 60%);
}
.dev-picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
}
.dev-picker label {
  position: relative;
  padding: 16px;
  color: #3cbcfa;
  font-weight: 600;
  text-align: center;
}
.dev-picker input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.dev-picker-grid {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(5, 1fr);
  grid-auto-rows: max-content;
  gap: 12px 4px;
  padding: 4px 8px;
  overflow-y: auto;
}
.dev-picker .dev-picker-grid button {
  position: relative;
  min-width: 0;
  padding: 0;
  background: none;
  font-size: 10px;
}
.dev-picker-grid video {
  width: 100%;
  aspect-ratio: 9 / 16;
  margin-bottom: 2px;
  border-radius: 8px;
  background: #222835;
  object-fit: cover;
  pointer-events: none;
}
.dev-picker-grid [aria-checked='true'] video {
  outline: 3px solid #3cbcfa;
  outline-offset: -3px;
}
.dev-picker-grid b {
  position: absolute;
  top: 6px;
  right: 6px;
  width: 22px;
  border-radius: 50%;
  background: #3cbcfa;
  color: #06202f;
  font-size: 12px;
  line-height: 22px;
}
