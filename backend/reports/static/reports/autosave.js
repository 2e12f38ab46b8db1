// Saves the draft's text while it is typed, and when its tab is hidden. It never writes to a field.
// Photos and a conflict choice wait for a button.

const AUTOSAVE_DELAY_MS = 5000;
const REQUEST_TIMEOUT_MS = 20_000;
const STATUS_TEXTS = {
  saved: "Saved automatically",
  failed: "Not saved. Check the connection, then press Save draft.",
  refused: "Not saved. Press Save draft to see why.",
};

const draftForm = document.querySelector("form.draft-form");
const statusOutput = document.getElementById("autosave-status");

let hasChanges = false;
let saveTimer = null;
let runningSave = null;
// The server may have applied a body that got no response, so that body is sent again first.
let unansweredBody = null;

function takeChanges() {
  const body = new FormData(draftForm);
  body.delete("photos");
  body.set("action", "autosave");
  hasChanges = false;
  return body;
}

/** Returns a key of STATUS_TEXTS. */
async function sendChanges() {
  unansweredBody ??= takeChanges();
  const response = await fetch(location.href, {
    method: "POST",
    body: unansweredBody,
    // An ended session redirects to the sign-in page, which would answer 200.
    redirect: "manual",
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status >= 500) return "failed";
  if (response.ok) draftForm.elements.base_version.value = (await response.json()).version;
  unansweredBody = null;
  return response.ok ? "saved" : "refused";
}

async function runSave() {
  const status = await sendChanges().catch(() => "failed");
  const hasChosenPhotos = Boolean(draftForm.elements.photos?.files.length);
  runningSave = null;
  statusOutput.dataset.status = status;
  statusOutput.value = STATUS_TEXTS[status];
  draftForm.toggleAttribute("data-is-unsaved", status !== "saved" || hasChanges || hasChosenPhotos);
  if (hasChanges || unansweredBody) scheduleSave();
}

function startSave() {
  clearTimeout(saveTimer);
  saveTimer = null;
  if (hasChanges || unansweredBody) runningSave ??= runSave();
}

function scheduleSave() {
  saveTimer ??= setTimeout(startSave, AUTOSAVE_DELAY_MS);
}

draftForm.addEventListener("input", () => {
  hasChanges = true;
  if (statusOutput.dataset.status === "saved") statusOutput.value = "";
  scheduleSave();
});

document.addEventListener("visibilitychange", () => {
  if (document.hidden) startSave();
});

// A button's request must carry the version that a running save makes, and no save may follow it.
draftForm.addEventListener("submit", async (event) => {
  if (runningSave) {
    event.preventDefault();
    await runningSave;
    draftForm.requestSubmit(event.submitter);
  } else {
    hasChanges = false;
    unansweredBody = null;
  }
});
