// The native player of expo-video. A test emits its events.
export class FakeVideoPlayer extends globalThis.expo.SharedObject {
  static lastInstance = null;
  static initialStatus = "loading";

  constructor(source) {
    super();
    this.source = source;
    FakeVideoPlayer.lastInstance = this;
  }

  status = FakeVideoPlayer.initialStatus;
  release = jest.fn();
}
