.preview-dialog {
  box-sizing: border-box;
  width: min(320px, 100vw - 48px);
  padding: 24px 16px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--preview-surface);
  color: var(--preview-text);
  box-shadow: 0 16px 48px rgb(0 0 0 / 35%);
  overflow-wrap: anywhere;
  outline: none;
}

.preview-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.preview-dialog h2 {
  margin: 0 8px;
  font:
    17px/22px Inter_600SemiBold,
    sans-serif;
}

.preview-dialog p {
  margin: 8px 8px 0;
  color: var(--preview-text-secondary);
  font:
    15px/21px Inter_400Regular,
    sans-serif;
}

.preview-dialog form {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.preview-dialog button {
  flex: 1 0 120px;
  min-width: max-content;
  height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: var(--preview-control);
  color: inherit;
  font:
    16px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}

.preview-dialog button:active {
  opacity: 0.7;
}

.preview-dialog button[value='confirm'] {
  background: #ffc61a;
  color: #121212;
}

.preview-dialog.destructive button[value='confirm'] {
  background: #c62839;
  color: #ffffff;
}
