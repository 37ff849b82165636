body.preview-phone-backdrop {
  display: grid;
  place-items: center;
  background: light-dark(#dcdcd6, #33363e);
}

.preview-phone {
  position: relative;
  box-sizing: border-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  padding: 47px 0 26px;
  overflow: hidden;
  border-radius: 48px;
  background: var(--preview-background);
  box-shadow:
    0 0 0 9px #000000,
    0 0 0 11px #565a64,
    0 24px 60px rgb(0 0 0 / 45%);
}

/* The camera cutout and the home indicator. */
.preview-phone::before,
.preview-phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
}

.preview-phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000000;
}

.preview-phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--preview-text);
}

.preview-phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
