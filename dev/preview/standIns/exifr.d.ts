// The package has types only for its default build, which also targets Node.
declare module 'exifr/dist/lite.esm.js' {
  export { parse } from 'exifr';
}
