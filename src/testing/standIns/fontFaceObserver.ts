// The real one leaves a timer running after the test's window has gone.
export default class FontFaceObserver {
  async load() {}
}
