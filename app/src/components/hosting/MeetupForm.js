import { EVENT_LIMITS } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { formWords as words } from '../../constants/hostingWords';
import { useMeetupForm } from '../../hooks/useMeetupForm';
import { confirm } from '../../stores/overlays';
import Banner from '../common/Banner';
import Screen from '../common/Screen';
import Spinner from '../common/Spinner';
import MeetupFooter from './MeetupFooter';
import WhatSection from './WhatSection';
import WhenSection from './WhenSection';
import WhereSection from './WhereSection';
import WhoSection from './WhoSection';

/** The one form for posting, posting again and editing. Other props go to `useMeetupForm`. */
export default function MeetupForm({ title, event, type = event?.type ?? 'meetup', ...options }) {
  const navigation = useNavigation();
  const { form, draft, failure, submit, startOver } = useMeetupForm({ event, type, ...options });
  const limits = EVENT_LIMITS[type];

  async function discardDraft() {
    const isSure = await confirm({
      title: words.discardTitle,
      message: words.discardMessage,
      confirmLabel: words.discard,
      destructive: true,
    });
    if (isSure) startOver();
  }

  if (!draft) {
    return (
      <Screen back title={title}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen
      back
      scroll
      title={title}
      footer={
        <MeetupFooter
          type={type}
          control={form.control}
          event={event}
          failure={failure}
          onSubmit={submit}
        />
      }
    >
      {draft.isRestored ? (
        <Banner
          message={words.draftRestored}
          actionLabel={words.startOver}
          onAction={discardDraft}
        />
      ) : null}
      {draft.postedId ? (
        <Banner
          tone="success"
          message={words.alreadyPosted}
          actionLabel={words.openEvent}
          onAction={() => navigation.replace('Event', { id: draft.postedId })}
        />
      ) : null}
      <WhatSection form={form} type={type} />
      <WhereSection form={form} />
      <WhenSection form={form} limits={limits} canRepeat={!event && type === 'meetup'} />
      <WhoSection form={form} limits={limits} isNew={!event} />
    </Screen>
  );
}
