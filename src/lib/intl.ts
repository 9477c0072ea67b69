// Browsers have all of Intl. Phones load intl.native.ts in place of this file.

export {};
