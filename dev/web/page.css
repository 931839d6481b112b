/* Android's font. Without it Linux falls back to one that is much wider than any phone's. */
@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll bars over the content, not beside it. */
* {
  scrollbar-width: none;
}
