/* Marks the status bar and the home indicator in screenshots, so that content under them stands out. */
html::before,
html::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
}

html::before {
  content: '9:41';
  top: 18px;
  left: 40px;
  color: #ffffff;
  font:
    16px Inter_600SemiBold,
    sans-serif;
}

html::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #ffffff;
}
