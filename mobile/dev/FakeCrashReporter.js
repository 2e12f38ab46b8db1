// A crashReporter that sends nothing, and keeps what it would have sent.
import { subscribeToErrors } from "@/utils/logError";

export class FakeCrashReporter {
  isRunning = false;
  /** `{ operation, error }` for each logged error. */
  reports = [];

  start() {
    this.isRunning = true;
    const unsubscribe = subscribeToErrors((report) => this.reports.push(report));
    return async () => {
      this.isRunning = false;
      unsubscribe();
    };
  }
}
