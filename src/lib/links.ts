/** A link that opens the app, in the scheme that `app.json` registers. */
export const linkTo = (path: string) => `cragling://${path}`;
