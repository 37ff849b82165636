.preview-notice {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 12px) 16px auto;
  width: fit-content;
  margin: auto;
  padding: 12px 20px;
  border-radius: 22px;
  background: var(--preview-text);
  color: var(--preview-background);
  font:
    14px/20px Inter_600SemiBold,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: preview-notice-fade 3s;
}

@keyframes preview-notice-fade {
  0%,
  100% {
    opacity: 0;
  }
  5%,
  90% {
    opacity: 1;
  }
}
