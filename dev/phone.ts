// Metro serves a lazy import only from inside the project root, which is this folder.
export { createPhoneServices } from '../src/phone/services';
