/** An error's message on one line. A name with several addresses fails with a list of errors. */
export const causeOf = (error) =>
  String(error.message || error.errors?.[0]?.message || error.code)
    .trim()
    .replace(/\s*\n\s*/g, ' ');
