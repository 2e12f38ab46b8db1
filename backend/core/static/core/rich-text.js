// The server removes images and files from rich text, so the editor does not accept them.
document.addEventListener("trix-attachment-add", (event) => event.attachment.remove());
