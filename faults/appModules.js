const APP = new URL('../app/src/', import.meta.url).href;

/** A module hook that lets Node load the app's files, whose imports leave out the extension. */
export async function resolve(specifier, context, next) {
  const isWithinApp = context.parentURL?.startsWith(APP) && specifier.startsWith('.');
  const found = await next(isWithinApp ? `${specifier}.js` : specifier, context);
  return found.url.startsWith(APP) ? { ...found, format: 'module' } : found;
}
