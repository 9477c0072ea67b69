// Short-lived files in the browser's memory, for what only takes a file's address.

export async function scratchFile(_extension: string, contents: ArrayBuffer | string) {
  const uri = URL.createObjectURL(new Blob([contents]));
  return { uri, discard: () => URL.revokeObjectURL(uri) };
}

export const openFile = (uri: string) => fetch(uri);
