/** A `demo-` project keeps the emulators from reaching any real service. */
export const PROJECT_ID = 'demo-cragling';

export const DEV_PORT = 8081;

/** A whole stack sits on the ports that follow the app's, so that tests can run beside `npm run dev`. */
export const portsFrom = (app: number) => ({
  app,
  desk: app + 1,
  smtp: app + 2,
  auth: app + 3,
  firestore: app + 4,
  functions: app + 5,
  firestoreSocket: app + 6,
  hub: app + 7,
  logging: app + 8,
  eventarc: app + 9,
  tasks: app + 10,
});
