// Hands a file made by the server, such as a CSV, to the browser as a download.

export async function offerFile(name: string, contents: ArrayBuffer | string) {
  const href = URL.createObjectURL(new Blob([contents]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
