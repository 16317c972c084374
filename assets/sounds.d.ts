/** Only the web build imports a sound, and there it is the file's address. */
declare module '*.wav' {
  const address: string;
  export default address;
}
