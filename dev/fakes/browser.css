/* A phone draws neither focus rings nor permanent scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}

/* A phone's system font covers Urdu, and a desktop's may not. An input's own font style takes precedence. */
#root input,
#root textarea {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Liberation Sans', NotoNaskhArabic-Regular;
}
