// Small secrets, in the browser's storage for this origin.

export const readSecret = async (name: string) => localStorage.getItem(name);

export const writeSecret = async (name: string, value: string | null) =>
  value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value);
