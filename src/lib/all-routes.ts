// Every route, with its code.

export const routes = require.context('../app');
