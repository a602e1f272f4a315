/* On a phone a covered screen keeps its layout. In a browser the navigator gives it `display: none`,
   so its lists would measure every row as empty, mount them all and lose their scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* With `overflow: hidden`, focusing an element can still scroll the frame. */
#phone-frame {
  min-height: 0;
  overflow: clip;
}
