/** Repeats package.json's version, because importing that file would put all of it in the bundle. */
export const APP_VERSION = '1.0.0';
