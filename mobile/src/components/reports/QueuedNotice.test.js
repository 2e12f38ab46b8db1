import { renderAsync, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { QueuedNotice } from "@/components/reports/QueuedNotice";
import { createTestDevice } from "@test/testDevice";

test.each([
  ["says that a report sends by itself", false, 1],
  ["does not say that a report with a failed photo sends by itself", true, 0],
])("%s", async (_name, hasUploadFailed, expectedCount) => {
  const { store } = await createTestDevice();
  const report = { content: { emergency: false }, photos: [{ hasUploadFailed }] };

  await renderAsync(
    <Provider store={store}>
      <QueuedNotice report={report} />
    </Provider>,
  );

  expect(screen.queryAllByText(/sends by itself/)).toHaveLength(expectedCount);
});
