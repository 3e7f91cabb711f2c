export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

type SameKeys<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : SameKeys<Texts[Key]>;
};

/** A group of texts in both languages. The compiler holds the German keys to the English ones. */
export function bilingual<const English>(
  en: English,
  de: NoInfer<SameKeys<English>>,
): { en: English; de: SameKeys<English> } {
  return { en, de };
}
