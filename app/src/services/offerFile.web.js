// Safari reads the blob some time after the click.
const KEEP_BLOB_MS = 60_000;

export async function offerFile(name, mimeType, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_BLOB_MS);
}
