import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, profile } from '@local-chess/domain';
import { Controller, useForm } from 'react-hook-form';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import OfflineNotice from '../../components/players/OfflineNotice';
import RadioRows from '../../components/players/RadioRows';
import { SKILL_OPTIONS } from '../../constants/chess';
import { PROFILE_WORDS as words } from '../../constants/playerWords';
import { useMe, useUpdateMe } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useOnline } from '../../hooks/useOnline';
import { useSubmit } from '../../hooks/useSubmit';
import { toast } from '../../stores/overlays';

const nameAndSkill = profile.pick({ displayName: true, skillLevel: true });

export default function EditMyProfileScreen({ navigation }) {
  const { data: me } = useMe();
  const update = useUpdateMe();
  const isOnline = useOnline();
  const form = useForm({
    resolver: zodResolver(nameAndSkill),
    defaultValues: { displayName: me.displayName, skillLevel: me.skillLevel },
  });
  const { control, formState } = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const { submit, problem, isBusy } = useSubmit(form, async (changes) => {
    await update.mutateAsync(changes);
    markSaved();
    toast(words.saved);
    navigation.goBack();
  });

  const footer = (
    <>
      <OfflineNotice />
      <Banner tone="error" message={problem} />
      <Button
        label={problem ? words.retry : words.save}
        busy={isBusy}
        disabled={!isOnline}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen back scroll title={words.edit} footer={footer}>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={words.name}
          hint={words.nameHint}
          limit={LENGTHS.displayName.max}
          autoComplete="nickname"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </Card>
      <Section flush title={words.skill}>
        <Controller
          control={control}
          name="skillLevel"
          render={({ field }) => (
            <RadioRows
              label={words.skill}
              options={SKILL_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
