import { removeInvisibleCharacters } from '@/util/text';

/** Removes what typing and pasting add around a filter or a reason. Visible characters stay as typed. */
export function trimInputText(text: string): string {
    return removeInvisibleCharacters(text).normalize('NFC').replaceAll('\u00A0', ' ').trim();
}
