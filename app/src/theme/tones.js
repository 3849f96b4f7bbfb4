const ROLES = { info: 'secondary', danger: 'error' };

/** The colour that a tone such as `muted`, `primary` or `error` names. */
export const toneColor = (colors, tone) => colors[ROLES[tone] ?? tone] ?? colors.text;

/** A tone's pale ground and the ink that is readable on it. Tones with no tint are grey. */
export function tonePair(colors, tone) {
  const ground = colors[`${ROLES[tone] ?? tone}Tint`];
  return ground
    ? { ground, ink: toneColor(colors, tone) }
    : { ground: colors.fill, ink: tone === 'muted' ? colors.muted : colors.text };
}
