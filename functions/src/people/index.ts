export { changeAscent } from './changeAscent';
export { requestCode, verifyCode } from './signIn';
