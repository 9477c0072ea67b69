// Short-lived files in the browser's memory, for what only takes a file's address.

const addresses = new Set<string>();

function discard(uri: string) {
  URL.revokeObjectURL(uri);
  addresses.delete(uri);
}

export async function scratchFile(_name: string, contents: ArrayBuffer | string) {
  const uri = URL.createObjectURL(new Blob([contents]));
  addresses.add(uri);
  return { uri, discard: () => discard(uri) };
}

export const openFile = (uri: string) => fetch(uri);

export const eraseScratchFiles = () => addresses.forEach(discard);
