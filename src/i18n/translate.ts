import { I18n } from 'i18n-js';
import { en } from './en';

type PluralMessage = { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

type MessageKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

/** `parameters` fills `%{name}` placeholders; its `count` selects the plural form. */
export function translate(key: MessageKey, parameters?: Record<string, string | number>): string {
  return i18n.translate(key, parameters);
}
