/*
 * On the web, the stack navigator hides a covered screen with `display: none`. FlashList then measures a size of 0,
 * recycles its rows and loses its scroll offset. `visibility` hides the screen and keeps its layout, as on a phone.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The tab navigator only moves an inactive tab behind the active one, where the keyboard can still focus it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
