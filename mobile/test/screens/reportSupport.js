// Steps that the report screens' tests share.
import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@test/renderApp";

import { pressControl } from "./support";

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function openNewReport(device, type = "Hazard report") {
  await renderApp(device, { path: "/reports" });
  await pressControl("New report");
  await pressControl(new RegExp(type));
  await screen.findByLabelText("What happened");
}

export async function openServerReport(device, fields, route = "reports") {
  const { id } = device.server.saveDesktopDraft(fields);
  await device.sync();
  await renderApp(device, { path: `/${route}/${id}` });
  return id;
}
