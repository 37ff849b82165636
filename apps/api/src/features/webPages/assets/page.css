@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 600;
  font-display: swap;
  src: url('condensed.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('semi-bold.ttf');
}

:root {
  --background: #0c0d10;
  --surface: #16181d;
  --border: #2c3038;
  --text: #f5f6f8;
  --text-secondary: #a3a8b3;
  --accent: #ffc61a;
  --accent-text: #ffc61a;
  --danger-text: #ff7a87;
  --common: #a3a8b3;
  --uncommon: #4fd69c;
  --rare: #4da8ff;
  --epic: #b98cff;
  --legendary: #ffc61a;
  --condensed: 'Barlow Condensed', 'Arial Narrow', sans-serif;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f5f5f2;
    --surface: #ffffff;
    --border: #dcdcd6;
    --text: #111317;
    --text-secondary: #5b616e;
    --accent-text: #7a5a00;
    --danger-text: #b81f30;
    --common: #5b616e;
    --uncommon: #0b7548;
    --rare: #0b5fb8;
    --epic: #6d35c9;
    --legendary: #7a5a00;
  }
}

.tier-common {
  --tier: var(--common);
  --glow: #a3a8b326;
}
.tier-uncommon {
  --tier: var(--uncommon);
  --glow: #4fd69c40;
}
.tier-rare {
  --tier: var(--rare);
  --glow: #4da8ff4d;
}
.tier-epic {
  --tier: var(--epic);
  --glow: #b98cff4d;
}
.tier-legendary {
  --tier: var(--legendary);
  --glow: #ffc61a4d;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1000px;
  margin: 0 auto;
  padding: 16px 16px 48px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px;
  margin-top: 24px;
}
h1 {
  font: 600 44px/1.1 var(--condensed);
}
h2 {
  font: 600 24px/1.25 var(--condensed);
}
a {
  color: var(--text);
  font-weight: 600;
  text-underline-offset: 3px;
}

.site-name {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 600 24px var(--condensed);
}
.secondary {
  color: var(--text-secondary);
}
.label {
  color: var(--text-secondary);
  font:
    600 12px/1.4 Inter,
    system-ui,
    sans-serif;
  letter-spacing: 1.1px;
  text-transform: uppercase;
}
.panel {
  padding: 14px;
  border-radius: 18px;
  background: var(--surface);
}
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: #121212;
  font:
    600 16px Inter,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.06);
}
.button:active {
  opacity: 0.65;
}

.spot {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 28px;
  align-items: center;
}
.details {
  display: grid;
  gap: 14px;
}
.details h1 {
  margin-bottom: 6px;
}
.overline {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
}
.tier,
.reasons li::marker {
  color: var(--tier);
}
.caption {
  white-space: pre-line;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.figures div {
  flex: auto;
}
.figures dd {
  font: 600 24px/1.3 var(--condensed);
}
.reasons {
  display: grid;
  gap: 6px;
  margin-top: 8px;
  padding-left: 24px;
  list-style-type: '◆  ';
}

.card {
  width: min(86%, 400px);
  margin: 0 auto;
  border-radius: 6.8% / 4.9%;
  box-shadow: 0 20px 110px var(--glow);
}
.card svg,
.cover img,
.gallery img {
  display: block;
  width: 100%;
  height: auto;
}
.inverted {
  filter: invert(1);
}
.font-condensed {
  font-family: var(--condensed);
  font-weight: 600;
}
.font-semiBold {
  font-weight: 600;
}

.cover img,
.gallery img {
  max-height: 85vh;
  border-radius: 14px;
  background: var(--surface);
  object-fit: contain;
}
.gallery {
  columns: 340px 2;
  column-gap: 10px;
  margin-top: 10px;
}
.gallery a {
  display: block;
  padding-bottom: 10px;
  break-inside: avoid;
}
.gallery a:only-child {
  column-span: all;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: min(100%, 340px);
  margin: 10vh auto 0;
  text-align: center;
}
.message .button {
  margin-top: 16px;
}
.avatar ~ h1 {
  font-size: clamp(30px, 9vw, 38px);
}
.blank-card {
  margin-bottom: 12px;
}
.avatar {
  display: grid;
  place-items: center;
  width: 132px;
  height: 132px;
  margin-bottom: 12px;
  border: 3px solid var(--accent);
  border-radius: 50%;
  background: var(--surface);
  font: 600 60px var(--condensed);
}

.report-link {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  text-align: center;
}
.report-link a {
  display: inline-block;
  padding: 11px 4px;
}
.report-form {
  display: grid;
  gap: 20px;
  width: min(100%, 480px);
  margin: 0 auto;
}
.report-form h1 {
  margin-bottom: 8px;
}
.report-form fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
.reported-spot {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px;
  text-decoration: none;
}
.reported-spot img {
  border-radius: 10px;
}
.options {
  margin-top: 8px;
  padding-block: 0;
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 0;
  cursor: pointer;
}
.option + .option {
  border-top: 1px solid var(--border);
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  border: 2px solid var(--text-secondary);
  border-radius: 50%;
  appearance: none;
}
.option input:checked {
  border: 7px solid var(--accent-text);
}
.field {
  display: grid;
  gap: 8px;
}
.field textarea {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 16px;
  resize: vertical;
}
.field textarea:focus {
  scroll-margin-bottom: 140px;
  outline: 2px solid var(--accent-text);
}
.hint {
  font-size: 13px;
}
.error {
  color: var(--danger-text);
  font-weight: 600;
}
.check-mark {
  width: 88px;
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 50%;
  background: var(--accent);
  fill: none;
  stroke: #121212;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (min-width: 760px) {
  main {
    margin-top: 48px;
  }
  h1 {
    font-size: 60px;
  }
  .spot {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 48px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .card {
    animation: sway 7s ease-in-out infinite;
  }
}
@keyframes sway {
  0%,
  100% {
    transform: perspective(1200px) rotateY(-6deg) rotateX(2deg);
  }
  50% {
    transform: perspective(1200px) rotateY(6deg) rotateX(-2deg);
  }
}
