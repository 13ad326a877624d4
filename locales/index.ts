import de from "./de";
import en from "./en";
import es from "./es";
import fr from "./fr";
import it from "./it";
import pt from "./pt-BR";

interface LanguagePack {
  /** In the language itself, so that it can be found from any other. */
  readonly name: string;
  readonly translation: typeof en;
}

/** All but English are machine-translated. */
export const LANGUAGES = {
  en: { name: "English", translation: en },
  es: { name: "Español", translation: es },
  fr: { name: "Français", translation: fr },
  de: { name: "Deutsch", translation: de },
  "pt-BR": { name: "Português (Brasil)", translation: pt },
  it: { name: "Italiano", translation: it },
} satisfies Record<string, LanguagePack>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
