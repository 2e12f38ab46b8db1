// The current time, renewed at the start of each minute and on a return to the foreground.
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  // A timer does not count the time for which the device slept.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setNow(new Date());
    });
    return () => subscription.remove();
  }, []);
  return now;
}
