// What the editor's formatting buttons do to a text and its selection.

export interface Editing {
  text: string;
  start: number;
  end: number;
}

/** Puts marks around the selection, or takes them off. */
export function wrapSelection(
  { text, start, end }: Editing,
  open: string,
  close: string,
  sample: string
): Editing {
  // Markdown ignores a mark beside a space, and a double click often selects one.
  const selected = text.slice(start, end);
  const from = start + selected.length - selected.trimStart().length;
  const [before, after] = [text.slice(0, from), text.slice(from + selected.trim().length)];
  const marked = before.endsWith(open) && after.startsWith(close);
  const words = selected.trim() || (marked ? '' : sample);
  const head = marked ? before.slice(0, -open.length) : before + open;
  const tail = marked ? after.slice(close.length) : close + after;
  return { text: head + words + tail, start: head.length, end: head.length + words.length };
}

/** Starts each selected line with a prefix, or takes it off. */
export function prefixLines({ text, start, end }: Editing, prefix: string): Editing {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', end);
  const lines = text.slice(from, to).split('\n');
  const marked = lines.every(line => line.startsWith(prefix));
  const block = lines.map(line => (marked ? line.slice(prefix.length) : prefix + line)).join('\n');
  const cursor = from + block.length;
  return { text: text.slice(0, from) + block + text.slice(to), start: cursor, end: cursor };
}
