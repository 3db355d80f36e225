/** Hebrew has a dual plural form, so each `_one` key also needs a `_two` key. */
type DualKey<Key> = Key extends `${infer Base}_one` ? `${Base}_two` : never;

/** The Hebrew counterpart of the English `Strings`. A missing or extra key fails the type check. */
export type HebrewTranslation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string ? string : HebrewTranslation<Strings[Key]>;
} & Record<DualKey<keyof Strings>, string>;
