/** The part that is used. The package has no types. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        attributes: () => Record<string, string | undefined> | false,
        decodeEntities: (text: string) => string,
        selfClosing: boolean,
      ) => void,
    ): this;

    /** Throws where the XML is malformed. */
    write(xml: string): void;
  }
}
