// Saves what the user is typing every few seconds, when the app leaves the foreground, and when the
// editor unmounts. It never writes to the editor, so a save cannot replace newer text.
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

export const AUTOSAVE_INTERVAL_MS = 5000;

/**
 * @param {unknown} value Compared as JSON. Its first value counts as saved.
 * @param {() => Promise<{error?: object}>} saveValue A store mutation.
 */
export function useAutosave(value, saveValue) {
  const json = JSON.stringify(value);
  const [savedJson, setSavedJson] = useState(json);
  const isStopped = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);

  /** Saves even an unchanged value. Resolves to true on success. */
  async function saveNow() {
    // Until the save answers, the stored value is unknown, so even an undone edit is saved again.
    setSavedJson(null);
    const { error } = await saveValue();
    if (!error) setSavedJson(json);
    setHasFailed(Boolean(error));
    return !error;
  }

  async function saveChanges() {
    return isStopped.current || json === savedJson || saveNow();
  }

  /** Runs a last write, such as a submission. Saving resumes only if it resolves to false. */
  async function stopAfter(writeValue) {
    isStopped.current = true;
    isStopped.current = await writeValue();
    if (isStopped.current) setHasFailed(false);
    return isStopped.current;
  }

  const onSaveDue = useEffectEvent(saveChanges);
  useEffect(() => {
    const timer = setInterval(() => onSaveDue(), AUTOSAVE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", () => onSaveDue());
    return () => {
      clearInterval(timer);
      subscription.remove();
      onSaveDue();
    };
  }, []);

  return { hasUnsavedChanges: json !== savedJson, hasFailed, saveNow, saveChanges, stopAfter };
}
