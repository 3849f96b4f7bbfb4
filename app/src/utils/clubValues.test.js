import { clubFieldsOf, clubFormSchema, valuesOfClub } from './clubValues';

const span = (weekday, open, close) => ({ weekday, open, close });
const club = {
  name: 'Rook Club',
  place: { id: '7d0c7e0e-54c3-4c55-9c3e-0f0d8f6f3a11', name: 'Hall', lat: 52.5, lng: 13.4 },
  hours: [span(1, '18:00', '22:00'), span(2, '10:00', '12:00'), span(2, '18:00', '01:00')],
  sessionRules: [],
};

test('saving a club keeps every span of its hours', () => {
  expect(clubFieldsOf(valuesOfClub(club)).hours).toEqual(club.hours);
});

test('a bad time is marked at its own day and span', () => {
  const values = valuesOfClub(club);
  values.days[1].spans[1].close = '25';
  const paths = clubFormSchema.safeParse(values).error.issues.map(({ path }) => path.join('.'));
  expect(paths).toEqual(['days.1.spans.1.close']);
});
