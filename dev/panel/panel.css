:root {
  color-scheme: light dark;
  --accent: #ff5a5f;
  --background: light-dark(#f3f1ef, #141110);
  --surface: light-dark(#fff, #1c1917);
  --border: light-dark(#e5e7eb, #3a3532);
  --primary: light-dark(#1c1917, #fafaf9);
  --secondary: light-dark(#57534e, #d6d3d1);
  --fair: light-dark(#047857, #6ee7b7);
  --error: light-dark(#b91c1c, #fca5a5);
  --phone-scale: 1;
}
@media (max-width: 1260px), (max-height: 860px) {
  :root {
    --phone-scale: 0.875;
  }
}
@media (max-width: 1160px), (max-height: 720px) {
  :root {
    --phone-scale: 0.75;
  }
}

* {
  margin: 0;
}
body {
  display: flex;
  min-height: 100vh;
  background: var(--background);
  color: var(--primary);
  font:
    14px/20px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
p,
ol,
figcaption {
  color: var(--secondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}
ol {
  padding-left: 18px;
}
h1 {
  font-size: 22px;
  line-height: 26px;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 14px;
}
aside {
  position: sticky;
  top: 0;
  flex: none;
  height: 100vh;
  overflow-y: auto;
  width: 340px;
  border-right: 1px solid var(--border);
  background: var(--surface);
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 18px 20px;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px 20px;
  border-top: 1px solid var(--border);
}
button {
  padding: 7px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
  &:hover {
    border-color: var(--primary);
  }
  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}
progress {
  width: 100%;
  accent-color: var(--accent);
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 0;
  & > div {
    flex: 1;
  }
}
.code {
  font:
    700 20px/26px ui-monospace,
    monospace;
  letter-spacing: 2px;
  user-select: all;
}
#codes .row:first-child .code {
  color: light-dark(#d6303f, #ff8589);
}
#codes:empty,
#codes:not(:empty) + #inbox-hint {
  display: none;
}

#suggester {
  display: flex;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
  & label {
    flex: 1;
    padding: 6px 0;
    border-radius: 7px;
    font-size: 13px;
    font-weight: 600;
    text-align: center;
    cursor: pointer;
  }
  & label:has(:checked) {
    background: var(--primary);
    color: var(--surface);
  }
  & label:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
  & input {
    position: absolute;
    opacity: 0;
  }
}
#model-status[data-state='ready'] {
  color: var(--fair);
}
#model-status[data-state='unavailable'] {
  color: var(--error);
}
#error {
  position: fixed;
  inset: auto 24px 24px;
  max-height: 50vh;
  padding: 16px;
  overflow: auto;
  border: 1px solid var(--error);
  border-radius: 12px;
  background: var(--surface);
  color: var(--error);
  white-space: pre-wrap;
}

main {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px clamp(16px, 3vw, 56px);
  padding: 12px;
}
figcaption {
  padding-top: 6px;
  font-weight: 600;
  text-align: center;
}
.phone {
  position: relative;
  width: calc(402px * var(--phone-scale));
  height: clamp(426px, 100vh - 68px, 874px * var(--phone-scale));
  overflow: clip;
  border: 8px solid light-dark(#1c1917, #3a3532);
  border-radius: 26px;
  background: var(--surface);
  box-shadow: 0 16px 40px rgb(0 0 0 / 16%);
}
iframe {
  position: absolute;
  inset: 0;
  width: 402px;
  height: calc(100% / var(--phone-scale));
  border: 0;
  transform: scale(var(--phone-scale));
  transform-origin: 0 0;
}
.placeholder {
  display: grid;
  height: 100%;
  place-content: center;
  justify-items: center;
  gap: 4px;
  & img {
    margin-bottom: 12px;
  }
  &:has(+ iframe[src]) {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .placeholder img {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}
@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
@media (max-width: 700px) {
  body {
    flex-direction: column;
  }
  aside {
    position: static;
    width: auto;
    height: auto;
    border-right: 0;
  }
  main {
    padding-inline: 0;
  }
}
