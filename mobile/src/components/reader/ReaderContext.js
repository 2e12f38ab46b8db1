// What the parts of one reader pane share. The value does not change while the user scrolls.
import { createContext, useContext } from "react";

export const ReaderContext = createContext(null);

/** @returns {{ document, revision, pages, outline, showLocation, followLink }} */
export function useReader() {
  return useContext(ReaderContext);
}
