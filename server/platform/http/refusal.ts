// The ways that the API says no. Every message is fit to show.

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Further members of the error's body, such as `fields`. */
    readonly details: object = {}
  ) {
    super(message);
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue');

export const forbidden = (message = "You don't have access to that") =>
  new Refusal(403, 'forbidden', message);

/** Also for a record that exists but isn't the caller's to see. */
export const notFound = (thing = 'page') =>
  new Refusal(404, 'not_found', `That ${thing} isn't available`);

export const conflict = (code: string, message: string, details?: object) =>
  new Refusal(409, code, message, details);

export const keyReused = () => conflict('key_reused', 'That key was used for another request');

/** A value that another record already has. */
export const taken = (field: string, message: string) =>
  conflict('taken', message, { fields: { [field]: message } });

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

export const wrongType = (message: string) => new Refusal(415, 'wrong_type', message);

export const tooMany = (message: string) => new Refusal(429, 'too_many', message);

export const unavailable = () =>
  new Refusal(503, 'unavailable', "The database isn't answering. Try again in a moment.");

export const invalidFields = (fields: Record<string, string>) =>
  new Refusal(422, 'invalid', Object.values(fields)[0] ?? 'Check what you entered', { fields });

export const invalid = (field: string, message: string) => invalidFields({ [field]: message });

/** The first row, or a 404 that names the thing. */
export function found<Row>([row]: Row[], thing: string) {
  if (!row) throw notFound(thing);
  return row;
}
