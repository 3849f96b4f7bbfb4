/** Keeps the page from opening links. Gives the list of those that it goes on to try. */
export async function noteOpenedLinks(page) {
  const tried = [];
  await page.exposeFunction('noteLink', (url) => tried.push(url));
  await page.evaluate(() => void (window.open = (url) => window.noteLink(url)));
  // A phone number is opened by navigating to it.
  const devtools = await page.context().newCDPSession(page);
  devtools.on('Page.frameRequestedNavigation', ({ url }) => tried.push(url));
  await devtools.send('Page.enable');
  return tried;
}
