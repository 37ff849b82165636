const MAX_PHONE_WIDTH = 500;

export function needsPhoneFrame(): boolean {
  return window.self === window.top && window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads this page again in a phone-sized iframe, whose window bounds modals and `useWindowDimensions`. */
export function showPhoneFrame(): void {
  const screen = Object.assign(document.createElement('iframe'), { src: location.href, title: 'Phone screen' });
  const phone = Object.assign(document.createElement('div'), { className: 'preview-phone' });
  phone.append(screen);
  document.body.className = 'preview-phone-backdrop';
  document.body.replaceChildren(phone);
}
