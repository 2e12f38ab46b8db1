// The sample manual and the steps that the reader's tests share.
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { getWordBox } from "@test/factories/pageText";
import { createDeviceWithDocument, renderReader } from "@test/renderReader";

export const QRH = {
  version: "14",
  pages: [
    { label: "iv", text: "See Evacuation", links: [{ box: getWordBox(0, 1), page: 6, top: 0 }] },
    { label: "3-11", text: "APU fire drill" },
    { label: "3-12", text: "If a fire persists\nEngine Fire", headingLines: [1] },
    { label: "3-13", text: "" },
    { label: "4-1", text: "Fuel leak" },
    { label: "9-1", text: "Evacuation" },
  ],
  outline: [
    { title: "Engines", level: 0, page: 2, top: 0 },
    { title: "Engine Fire", level: 1, page: 3, top: 0 },
    { title: "Fuel", level: 0, page: 5, top: 0 },
  ],
};

export async function renderQrh(options) {
  const library = await createDeviceWithDocument(QRH);
  await renderReader(library, options);
  return library;
}

export function getPageWidth(page) {
  return StyleSheet.flatten(screen.getByTestId(`page-frame-${page}`).props.style).width;
}
