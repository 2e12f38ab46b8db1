// Lets the scenes of e2e/scenes change the preview's state while a screen or a sheet stays open.
import { router } from "expo-router";
import { Dimensions } from "react-native";

import { showNotice } from "@/components/notices/showNotice";
import { serviceApi } from "@/store/serviceApi";
import { updateSettings } from "@/store/settings.store";

export function createPreviewControls({ databases }, store) {
  let fontScale = 1;
  let resumeReads;
  // A browser always reports a font scale of 1. This listener runs before those of the screens.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  function restartQueries(beforeRead) {
    resumeReads?.();
    databases.setBeforeRead(beforeRead);
    store.dispatch(serviceApi.util.resetApiState());
  }

  return {
    openRoute: (href) => router.navigate(href),
    showNotice,
    setHighContrast(isHighContrast) {
      // The state only, because the database can be suspended or failing.
      store.dispatch(updateSettings.fulfilled({ isHighContrast }));
    },
    setFontScale(scale) {
      fontScale = scale;
      window.visualViewport.dispatchEvent(new Event("resize"));
    },
    async suspendQueries() {
      // `resetApiState` aborts a running mutation, which its screen reports as a failed save.
      await Promise.all(store.dispatch(serviceApi.util.getRunningMutationsThunk()));
      const { promise, resolve } = Promise.withResolvers();
      restartQueries(() => promise);
      resumeReads = resolve;
    },
    failQueries: () => restartQueries(() => Promise.reject(new Error("simulated read failure"))),
    restoreQueries: () => restartQueries(undefined),
  };
}
