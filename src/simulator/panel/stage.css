:root {
  --strip-height: 44px;
  --screen-box: var(--strip-height) 0 0 0;
  --screen-corner: 0;
}

.simulator-stage {
  flex: 1;
  background: var(--desk);
}

/*
 * Sheets are portalled to the body, so every such child takes the screen's place too.
 * The transform makes each the containing block of whatever is fixed inside it.
 * A child with a style of its own is left alone: the share image's text is placed by measuring one.
 */
.phone-screen,
.phone-system,
body > div:not(#root, [style]) {
  position: fixed;
  inset: var(--screen-box);
  display: flex;
  flex-direction: column;
  overflow: clip;
  border-radius: var(--screen-corner);
  transform: translateZ(0);
}

.phone-screen {
  background: var(--screen);
}

body > div:not(#root) {
  pointer-events: none;
}

body > div:not(#root) > * {
  pointer-events: auto;
}

.phone-system,
.simulator-panel {
  z-index: 1;
}

/* Sheets come later in the page, so they would cover what the system draws. */
body:has(.phone-system) > div:not(#root) {
  visibility: hidden;
}

@media (width < 900px) {
  body:has(.simulator-panel[data-open='true']) > div:not(#root) {
    visibility: hidden;
  }
}

.simulator-strip {
  display: grid;
  height: var(--strip-height);
  box-shadow: inset 0 -1px var(--screen);
}

.simulator-panel {
  position: fixed;
  inset: var(--screen-box);
  display: none;
  background: var(--desk);
}

.simulator-panel[data-open='true'] {
  display: flex;
}

@media (width >= 900px) {
  /* A 390 px screen and a 440 px panel, centred together. */
  :root {
    --margin: max(24px, (100vh - 844px) / 2);
    --screen-box: var(--margin) calc(50% + 40px) var(--margin) calc(50% - 430px);
    --screen-corner: 28px;
  }

  .phone-screen {
    box-shadow:
      0 0 0 10px var(--bezel),
      0 0 0 11px var(--rim);
  }

  .simulator-strip {
    display: none;
  }

  .simulator-panel {
    inset: calc(var(--margin) - 24px) calc(50% - 440px) 0 50%;
    display: flex;
  }
}
