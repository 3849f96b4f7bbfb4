/** A closed page cannot check. Its Activity list catches up when it opens. */
export async function startBackgroundCheck() {}
