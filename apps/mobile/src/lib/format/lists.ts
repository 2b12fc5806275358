/** Joins the parts of a caption, leaving out the missing ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
