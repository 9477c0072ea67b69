// Limits that forms and the server share. Lengths are in characters.

export const limits = {
  name: 100,
  title: 200,
  note: 1000,
  message: 5000,
  richText: 100_000,
  search: 100,
  newsImages: 10,
  fileBytes: 10 * 1024 * 1024,
  bodyBytes: 512 * 1024,
  pageSize: 20,
  largestPage: 100,
} as const;

export const fileTooLarge = 'That file is over 10 MB. Choose a smaller one.';
