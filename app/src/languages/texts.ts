type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** One feature's texts. A key that Spanish lacks fails the type check. */
export function texts<English extends object>(both: { en: English; es: NoInfer<SameKeys<English>> }) {
  return both;
}
