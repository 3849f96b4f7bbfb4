import { useFormState, useWatch } from 'react-hook-form';
import { clubWords } from '../../constants/clubWords';
import { fieldLabels, formWords as words } from '../../constants/hostingWords';
import { useHostingObstacle } from '../../hooks/useHosting';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ScopeChoice from './ScopeChoice';

const POST_LABELS = { meetup: words.post, tournament: clubWords.postTournament };

/** Always in view, so it also names the faulty fields that have scrolled away. */
export default function MeetupFooter({ control, event, type, failure, onSubmit }) {
  const obstacle = useHostingObstacle();
  const { errors, isSubmitting } = useFormState({ control });
  const [repeats, weeks] = useWatch({ control, name: ['repeats', 'weeks'] });
  const faulty = Object.keys(fieldLabels).filter((name) => errors[name]);
  const postLabel = repeats ? words.postSeries(weeks) : POST_LABELS[type];
  const label = event ? words.save : postLabel;

  function notice() {
    if (obstacle) return <Banner tone="warning" message={words[obstacle]} />;
    if (failure) return <Banner tone="error" message={words.notSaved(failure)} />;
    if (faulty.length === 0) return null;
    return (
      <Banner tone="error" message={words.checkFields(faulty.map((name) => fieldLabels[name]))} />
    );
  }

  return (
    <>
      {event ? <ScopeChoice control={control} event={event} label={words.scope} /> : null}
      {notice()}
      <Button
        label={failure ? words.retry : label}
        busy={isSubmitting}
        disabled={Boolean(obstacle)}
        onPress={onSubmit}
      />
    </>
  );
}
