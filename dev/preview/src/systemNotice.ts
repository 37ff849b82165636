/** Briefly shows `text` where a phone would open a system screen, such as the share sheet. */
export function showSystemNotice(text: string): void {
  const notice = Object.assign(document.createElement('div'), {
    className: 'preview-notice',
    role: 'status',
    textContent: text,
  });
  notice.addEventListener('animationend', () => notice.remove());
  document.body.append(notice);
}
