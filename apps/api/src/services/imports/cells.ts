/** Takes off the apostrophe that keeps a cell from being read as a formula. */
export const cleanCell = (cell = '') => cell.trim().replace(/^'(?='*[=+\-@])/, '');

/** Equal for texts that differ only in case, spacing or a last full stop. Every Turkic "i" counts as one. */
export const keyOf = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[İı]/g, 'i')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<=.)\.$/, '');

/** The start of a cell, short enough to quote. */
export const excerpt = (cell: string) => /^.{0,80}/su.exec(cell)?.[0].trim() ?? '';
