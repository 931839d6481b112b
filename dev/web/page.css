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
