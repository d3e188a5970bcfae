/** Spells out the characters of a user's text that a terminal would obey: escapes, line breaks, reordering. */
export const inert = (text: string): string =>
  text.replace(
    /[\p{Control}\p{Bidi_Control}\p{Line_Separator}\p{Paragraph_Separator}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
