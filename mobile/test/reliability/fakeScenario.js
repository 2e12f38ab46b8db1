// The simulation's server and console in Jest. The soak test has the same on the real server.
import { createLesson } from "../factories/courses";
import { createFakeServer } from "../fakeServer";

const createChecklist = () => ["Locate", "Brief"].map((text) => ({ text, required: false }));

export async function createFakeScenario({ hasSecondAccount }) {
  const server = await createFakeServer();

  function changeDraft({ reportId, baseVersion }, change) {
    const isCurrent = server.getReport(reportId).version === baseVersion;
    if (isCurrent) change();
    return isCurrent;
  }

  const staffConsole = {
    publishBulletin: () => server.publishBulletin({ checklist: createChecklist() }),
    withdrawBulletin: ({ bulletinId }) => server.withdrawBulletin({ id: bulletinId }),
    publishNewsletter: () => server.publishNewsletter(),
    saveDraft: ({ narrative, ...target }) =>
      changeDraft(target, () => server.saveDesktopDraft({ id: target.reportId, narrative })),
    deleteDraft: (target) => changeDraft(target, () => server.deleteDesktopDraft(target.reportId)),
    replyToReport: ({ reportId, body }) => server.replyToReport(reportId, body),
    closeReport: ({ reportId }) => server.closeReport(reportId, "The sign was repaired."),
  };
  server.publishDocument({ pages: ["Maximum crosswind is 20 kt."], requiresAck: true });
  server.publishCourse({ lessons: ["A", "B", "C", "D"].map((title) => createLesson(title)) });
  staffConsole.publishBulletin();
  staffConsole.publishNewsletter();

  const users = [server.user];
  if (hasSecondAccount) users.push(server.createUser({ username: "sokafor" }));
  const credentials = users.map((user) => server.getCredentials(user));
  return { server, serverUrl: server.url, credentials, staffConsole };
}
