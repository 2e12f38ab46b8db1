// Opens what each released version stored (`npm run build:fixtures`) with the current migrations.
import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";

import { listStoredCourses } from "@/db/course.repository";
import { openDatabase } from "@/db/database";
import { ACCOUNT_MIGRATIONS } from "@/db/migrations";
import { DEVICE_MIGRATIONS } from "@/db/migrations/device";
import { listNotebook } from "@/services/annotations/annotations.service";
import { listBulletins } from "@/services/bulletins.service";
import { listLibrary } from "@/services/library.service";
import { listNewsletters } from "@/services/newsletters.service";
import { openDocument } from "@/services/reading.service";
import { listReports } from "@/services/reports/reports.service";
import { listOutboxItems } from "@/services/sync/outboxItems.service";
import { FIXTURE_TEXT } from "@test/fixtures/fixtureText";
import { createNodeDatabases } from "@test/standIns/nodeDatabases";
import { createNodeFiles } from "@test/standIns/nodeFiles";
import { createTemporaryDirectory } from "@test/standIns/temporaryDirectories";
import { createTestDevice } from "@test/testDevice";

const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/devices");

function copyFixture(version) {
  const directory = createTemporaryDirectory();
  cpSync(join(FIXTURE_DIRECTORY, version), directory, { recursive: true });
  return {
    directory,
    databases: createNodeDatabases(directory),
    files: createNodeFiles(directory),
  };
}

async function countRowsByTable(database) {
  const rowCountByTable = {};
  const tables = await database.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables) {
    const [{ count }] = await database.getAll(`SELECT COUNT(*) AS count FROM "${name}"`);
    rowCountByTable[name] = count;
  }
  await database.close();
  return rowCountByTable;
}

/** Launches the stored device offline, with its account moved to a new fake server. */
async function launchStoredDevice(version) {
  const device = await createTestDevice();
  await device.terminate();
  const { databases, files } = copyFixture(version);
  const connection = await databases.open("device");
  await connection.run("UPDATE accounts SET server_url = ?", [device.server.url]);
  Object.assign(device.adapters, { databases, files });
  device.adapters.network.setOnline(false);
  await device.relaunch();
  return device;
}

/** Gives the fake server the account and the records that the queued items refer to. */
async function copyRecordsToServer({ server, call, getContext }) {
  server.user.id = getContext().account.user.id;
  (await call(listBulletins)).forEach(server.publishBulletin);
  (await call(listNewsletters)).forEach(server.publishNewsletter);
  for (const course of await listStoredCourses(getContext().database)) {
    server.publishCourse(course).editionId = course.editionId;
  }
  const { id, content, timeline } = (await call(listReports)).find(
    ({ status }) => status === "submitted",
  );
  server.saveDesktopDraft({ id, ...content, submittedAt: timeline.submittedAt });
}

describe.each(readdirSync(FIXTURE_DIRECTORY))("a device of version %s", (version) => {
  test("keeps every row of every table", async () => {
    const { directory, databases } = copyFixture(version);

    for (const fileName of readdirSync(directory).filter((name) => name.endsWith(".db"))) {
      const name = fileName.replace(/\.db$/, "");
      const migrations = name === "device" ? DEVICE_MIGRATIONS : ACCOUNT_MIGRATIONS;
      const storedCounts = await countRowsByTable(await databases.open(name));
      const counts = await countRowsByTable(await openDatabase(databases, name, migrations));
      expect(counts).toMatchObject(storedCounts);
    }
  });

  test("opens its manual and note offline", async () => {
    const device = await launchStoredDevice(version);

    const [{ id: documentId, downloadState }] = await device.call(listLibrary);
    expect(downloadState).toBe("ready");
    expect((await device.call(openDocument, { documentId })).pages).toHaveLength(1);
    expect(await device.call(listNotebook)).toMatchObject([
      { entries: [{ body: FIXTURE_TEXT.note, needsReview: false }] },
    ]);
  });

  test("sends every queued item", async () => {
    const device = await launchStoredDevice(version);
    const { server } = device;
    await copyRecordsToServer(device);

    await device.setOnline(true);
    await device.signIn();

    expect(await device.call(listOutboxItems)).toEqual([]);
    expect(server.listAnnotations()).toMatchObject([{ body: FIXTURE_TEXT.note }]);
    expect(server.listTabs()).toMatchObject([{ label: FIXTURE_TEXT.tab }]);
    expect(server.listAcknowledgements()).toHaveLength(1);
    expect(server.listBulletinProgress()[0].checkedItemIds).toHaveLength(1);
    expect(server.listNewsletterReads()).toHaveLength(1);
    expect(server.listProgress()).toMatchObject([
      { completedLessonIds: [expect.any(String)], attempts: [{ score: 100 }] },
    ]);
    expect(server.listReports()).toMatchObject([
      { messages: [{ body: FIXTURE_TEXT.reply }] },
      { narrative: FIXTURE_TEXT.narrative, status: "submitted", attachments: [{}] },
    ]);
  });
});
