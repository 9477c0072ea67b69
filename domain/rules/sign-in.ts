// What the app and the server must agree on for sign-in.

export const notEnrolled = 'Your account is not enrolled';
export const signInFailed = 'Sign-in failed, try again';

/** The app route that the college's login returns to. */
export const signInPath = 'sign-in';
export const phoneReturnAddress = `verandah://${signInPath}`;
