// Shows the event time, which is entered in UTC, in the computer's own time zone.

const localTimeOutput = document.getElementById("local-time");
const eventTimeInput = document.getElementById(localTimeOutput.htmlFor.value);

function showLocalTime() {
  const instant = new Date(`${eventTimeInput.value}Z`);
  const options = { day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" };
  localTimeOutput.value = eventTimeInput.value
    ? `${instant.toLocaleString("en-GB", options)} local`
    : "";
}

eventTimeInput.addEventListener("input", showLocalTime);
showLocalTime();
