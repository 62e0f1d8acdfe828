main {
  position: fixed;
  inset: 0;
  background: #0d1117;
  color: #fff;
}
#remote {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
#local {
  position: absolute;
  top: 16px;
  inset-inline-end: 16px;
  width: 104px;
  height: 140px;
  border-radius: 16px;
  object-fit: cover;
  transform: scaleX(-1);
}
[role='status'] {
  position: absolute;
  inset-inline: 24px;
  bottom: 50%;
  margin: 0;
  text-align: center;
}
[role='status'] span {
  padding: 4px 12px;
  border-radius: 12px;
  background: #0d1117;
  color: #4a9eff;
  font-weight: 600;
  box-decoration-break: clone;
}
.connected [role='status'] {
  bottom: 140px;
}
nav {
  position: absolute;
  inset-inline: 0;
  bottom: 0;
  display: flex;
  justify-content: center;
  gap: 12px;
  padding: 16px 0;
  background: #0d1117d9;
}
.over nav,
.over video {
  display: none;
}
button {
  display: grid;
  justify-items: center;
  gap: 6px;
  width: 96px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font:
    600 13px system-ui,
    sans-serif;
}
button:active,
button:disabled {
  opacity: 0.6;
}
svg {
  width: 28px;
  height: 28px;
  padding: 18px;
  border-radius: 50%;
  background: #1e2b3c;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
[aria-pressed='true'] svg {
  background: #fff;
  color: #0d1117;
}
#hangUp svg {
  background: #dc2626;
}
