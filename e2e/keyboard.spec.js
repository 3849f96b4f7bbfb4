import { STAND_IN_CODE } from '@local-chess/domain';
import { bubble, composer } from './support/chat.js';
import { expect, test } from './support/fixtures.js';
import { button, card, dialog, field, shown, tab, toggle } from './support/locators.js';

const MAX_TAB_STOPS = 60;

/** What has the focus, and whether a player can tell. A field shows it by its caret and border. */
function describeFocus(target) {
  const focused = document.activeElement;
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  const hasRing = outlineStyle !== 'none' && outlineWidth !== '0px';
  return {
    name: focused.ariaLabel ?? focused.textContent.slice(0, 40),
    isTarget: focused === target,
    isHidden: Boolean(focused.closest('[aria-hidden=true]')),
    isMarked: hasRing || focused.matches('input, textarea, body, [role=main]'),
  };
}

/** Tabs until `target` has the focus. Every stop on the way must be in front and show it. */
async function tabTo(target) {
  for (let stops = 0; stops < MAX_TAB_STOPS; stops++) {
    const focus = await target.evaluate(describeFocus);
    expect(focus, focus.name).toMatchObject({ isHidden: false, isMarked: true });
    if (focus.isTarget) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${target}`);
}

async function press(target, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function type(target, text) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test('a newcomer finds, joins, posts and writes by keyboard alone', async ({ page, player }) => {
  const host = await player({ name: 'Ann' });
  await host.postMeetup({ title: 'Friendly blitz' });
  await host.postMeetup({ title: 'Masters only', skillMin: 'expert' });
  await page.goto('/');

  await test.step('sign in and onboard', async () => {
    await type(field(page, 'E-mail address'), 'kim@example.org\n');
    await expect(field(page, 'Code')).toBeFocused();
    await page.keyboard.type(`${STAND_IN_CODE}\n`);
    await expect(page).toHaveTitle('Set up your profile · Local Chess');
    await type(field(page, 'Display name'), 'Kim');
    await type(field(page, 'Your city'), 'Berlin');
    await press(button(page, /^Berlin, .*Germany$/).first());
    await press(page.getByRole('radio', { name: /^Beginner/ }), 'Space');
    await expect(page.getByRole('radio', { name: /^Beginner/ })).toBeChecked();
    await press(button(page, 'Find chess near me'));
  });

  await test.step('filter the list', async () => {
    await press(button(page, 'List'));
    await expect(card(page, 'Masters only')).toBeVisible();
    await press(button(page, 'Skill'));
    await expect(button(dialog(page), 'Close')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Skill')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(button(dialog(page), 'Close')).toBeFocused();
    await press(page.getByRole('radio', { name: /^Beginner/ }), 'Space');
    await expect(card(page, 'Masters only')).toBeHidden();
  });

  await test.step('open an event and RSVP', async () => {
    await press(button(page, 'Details'));
    await expect(page).toHaveTitle('Meetup · Local Chess');
    await expect(page.getByRole('main', { name: 'Meetup' })).toBeFocused();
    await press(button(page, 'RSVP'));
    await expect(button(page, 'Cancel RSVP')).toBeEnabled();
    await expect(button(page, 'Cancel RSVP')).toBeFocused();
    await press(toggle(page, 'I’ll bring a set'), 'Space');
    await expect(shown(page, 'Brings a set')).toBeVisible();
  });

  await test.step('write to the host, and go back', async () => {
    await press(button(page, /^Message/));
    await type(composer(page), 'See you there\n');
    await expect(bubble(page, /^You: See you there.*Sent/)).toBeVisible();
    await expect(page).toHaveTitle('Ann · Local Chess');
    await press(button(page, 'Back'));
    await expect(button(page, /^Message/)).toBeFocused();
    await press(button(page, 'Back'));
    await expect(button(page, 'Details')).toBeFocused();
  });

  await test.step('change tabs', async () => {
    await press(tab(page, 'Messages'));
    await expect(page).toHaveTitle('Messages · Local Chess');
    await tabTo(button(page, /^Ann, You: See you there/));
    await press(tab(page, 'Map'));
  });

  await test.step('post a meetup', async () => {
    await press(button(page, 'Post meetup'));
    await type(field(page, 'Title'), 'Park rapid');
    await press(tab(page, 'Drop a pin'), 'Space');
    await type(field(page, 'Coordinates'), '52.5145, 13.3501');
    await type(field(page, 'Venue name'), 'Tiergarten');
    await press(button(page, 'Post meetup'));
    await expect(page.getByRole('heading', { name: 'You are hosting' })).toBeVisible();
  });
});

test('Tab never reaches a covered screen, and Back finds the list where it was', async ({
  player,
  open,
}) => {
  const host = await player();
  for (let count = 1; count <= 4; count++) await host.postMeetup({ title: `Meetup ${count}` });
  const page = await open(await player({ name: 'Kim' }));
  await button(page, 'List').click();
  const details = button(card(page, 'Meetup 3'), 'Details');
  await details.focus();
  await expect(details).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');

  // From the last control, the way to the first leads round the whole page.
  await tabTo(button(page, 'RSVP'));
  await press(button(page, 'Back'));
  await expect(details).toBeFocused();
  await expect(details).toBeInViewport({ ratio: 1 });
});
