/** The same keys as an English catalogue, so that a missing or surplus one does not compile. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
