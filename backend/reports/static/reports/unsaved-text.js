// Asks before the page is left with unsent text, also by submitting another of its forms.

for (const form of document.querySelectorAll("form[data-guard-unsaved]")) {
  form.addEventListener("input", () => form.toggleAttribute("data-is-unsaved", true));
  form.addEventListener("submit", () => form.toggleAttribute("data-is-unsaved", false));
}

window.addEventListener("beforeunload", (event) => {
  if (document.querySelector("form[data-is-unsaved]")) event.preventDefault();
});
