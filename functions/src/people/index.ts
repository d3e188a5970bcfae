export { changeAscent } from './changeAscent';
export { claimPushToken } from './pushTokens';
export { requestCode, verifyCode } from './signIn';
