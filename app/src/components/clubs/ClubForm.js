import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { clubFormWords as words, clubWords } from '../../constants/clubWords';
import { useSaveClub } from '../../hooks/useClubs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHostingObstacle } from '../../hooks/useHosting';
import { useSubmit } from '../../hooks/useSubmit';
import { toast } from '../../stores/overlays';
import { clubFieldsOf, clubFormSchema, valuesOfClub } from '../../utils/clubValues';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import FieldNote from '../common/FieldNote';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import Section from '../common/Section';
import WhereSection from '../hosting/WhereSection';
import HoursFields from './HoursFields';
import SessionFields from './SessionFields';

/** Edits `club`, or submits a new one. */
export default function ClubForm({ club }) {
  const navigation = useNavigation();
  const obstacle = useHostingObstacle();
  const saving = useSaveClub(club?.id);
  const form = useForm({
    defaultValues: valuesOfClub(club),
    resolver: zodResolver(clubFormSchema),
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);

  const { submit, problem, isBusy } = useSubmit(form, async (values) => {
    const { id } = await saving.mutateAsync(clubFieldsOf(values));
    markSaved();
    toast(club ? words.saved : words.submitted);
    if (!navigation.isFocused()) return;
    if (club) navigation.popTo('Club', { id });
    else navigation.replace('Club', { id });
  });

  const fault = Object.keys(formState.errors).length > 0 ? words.checkFields : problem;
  const label = club ? words.save : words.submit;
  const footer = (
    <>
      <Banner
        tone={obstacle ? 'warning' : 'error'}
        message={clubWords.obstacles[obstacle] ?? fault}
      />
      <Button
        label={problem ? words.retry : label}
        busy={isBusy}
        disabled={Boolean(obstacle)}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen back scroll title={club ? words.editTitle : clubWords.submit} footer={footer}>
      <Banner message={club?.verification === 'verified' ? words.reviewAgain : words.reviewFirst} />
      <Card>
        <FormField
          control={control}
          name="name"
          label={words.name}
          autoCapitalize="words"
          limit={LENGTHS.title.max}
        />
      </Card>
      <WhereSection form={form} />
      <HoursFields control={control} error={formState.errors.hours?.message} />
      <Section icon="information-circle-outline" title={clubWords.contact}>
        <FieldNote hint={words.contactHint} />
        <FormField control={control} name="contactPhone" label={words.phone} inputMode="tel" />
        <FormField
          control={control}
          name="contactWebsite"
          label={words.website}
          placeholder={words.websiteExample}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <SessionFields control={control} hasDates={Boolean(club?.sessions.length)} />
    </Screen>
  );
}
