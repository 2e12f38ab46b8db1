/* global Trix */

// The server removes images and files from rich text, so the editor does not accept them.
document.addEventListener("trix-attachment-add", (event) => event.attachment.remove());

// With django-unfold's configuration, Trix joins adjacent paragraphs into one, with no space.
document.addEventListener("trix-before-initialize", () => {
  Trix.config.blockAttributes.p.group = false;
});
