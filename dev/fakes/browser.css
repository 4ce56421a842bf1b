/* A phone draws neither focus rings nor permanent scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}
