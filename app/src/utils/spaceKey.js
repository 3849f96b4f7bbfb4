/** A key handler for switches, radios and tabs: in a browser, Pressable gives Space to buttons only. */
export const onSpaceKey = (action) => (event) => {
  if (event.key !== ' ' || event.repeat) return;
  event.preventDefault();
  action();
};
