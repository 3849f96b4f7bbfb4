import { MESSAGE_AUDIENCES, RSVP_AUDIENCES } from '@local-chess/domain';
import Banner from '../../components/common/Banner';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import OfflineNotice from '../../components/players/OfflineNotice';
import RadioRows from '../../components/players/RadioRows';
import { messagePrivacyWords } from '../../constants/chatWords';
import { PROFILE_WORDS } from '../../constants/playerWords';
import { PRIVACY_WORDS as words } from '../../constants/safetyWords';
import { useMe, useUpdateMe } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';

const AUDIENCE_OPTIONS = RSVP_AUDIENCES.map((value) => ({ value, ...words.audiences[value] }));
const SENDER_OPTIONS = MESSAGE_AUDIENCES.map((value) => ({
  value,
  ...messagePrivacyWords.audiences[value],
}));

export default function PrivacyScreen() {
  const { data: me } = useMe();
  const update = useUpdateMe();
  const isOnline = useOnline();
  const shown = { ...me, ...(update.isPending && update.variables) };

  return (
    <Screen back scroll title={words.title}>
      <OfflineNotice />
      <Banner
        tone="error"
        message={update.error?.message}
        actionLabel={PROFILE_WORDS.retry}
        onAction={() => update.mutate(update.variables)}
      />
      <Section flush title={messagePrivacyWords.title}>
        <RadioRows
          label={messagePrivacyWords.title}
          options={SENDER_OPTIONS}
          value={shown.whoCanMessage}
          disabled={!isOnline || update.isPending}
          onChange={(whoCanMessage) => update.mutate({ whoCanMessage })}
        />
      </Section>
      <Section flush title={words.whoSeesRsvps}>
        <RadioRows
          label={words.whoSeesRsvps}
          options={AUDIENCE_OPTIONS}
          value={shown.whoSeesRsvps}
          disabled={!isOnline || update.isPending}
          onChange={(whoSeesRsvps) => update.mutate({ whoSeesRsvps })}
        />
      </Section>
      <Section flush title={words.always}>
        {words.promises.map((promise) => (
          <Row key={promise.label} {...promise} />
        ))}
      </Section>
    </Screen>
  );
}
