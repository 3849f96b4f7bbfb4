import { zodResolver } from '@hookform/resolvers/zod';
import { profile } from '@local-chess/domain';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import HomeCityPicker from '../../components/account/HomeCityPicker';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FormField from '../../components/common/FormField';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import RadioRows from '../../components/players/RadioRows';
import { onboardingWords as words, settingsWords } from '../../constants/accountWords';
import { SKILL_OPTIONS } from '../../constants/chess';
import { useUpdateMe } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignIn';
import { useSubmit } from '../../hooks/useSubmit';
import { cityContext } from '../../utils/cityLabel';

export default function OnboardingScreen() {
  const update = useUpdateMe();
  const { askAndSignOut, isPending: isLeaving } = useSignOut();
  const [city, setCity] = useState(null);
  const form = useForm({
    resolver: zodResolver(profile),
    defaultValues: { displayName: '', skillLevel: 'intermediate', cityId: null },
  });
  const { control } = form;
  const { field: skill } = useController({ control, name: 'skillLevel' });
  const { fieldState: cityState, field: cityId } = useController({ control, name: 'cityId' });
  const { submit, problem, isBusy } = useSubmit(form, update.mutateAsync);

  function chooseCity(chosen) {
    setCity(chosen);
    cityId.onChange(chosen?.id ?? null);
  }

  return (
    <Screen
      scroll
      title={words.title}
      footer={
        <>
          <Banner tone="error" message={problem} />
          <Button label={words.finish} busy={isBusy} onPress={submit} />
        </>
      }
    >
      <AppText tone="muted">{words.intro}</AppText>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={words.name}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="nickname"
        />
        {city ? (
          <Row
            icon="location"
            label={city.name}
            hint={cityContext(city)}
            right={
              <Button variant="text" label={words.changeCity} onPress={() => chooseCity(null)} />
            }
            style={styles.city}
          />
        ) : (
          <HomeCityPicker
            label={words.city}
            error={cityState.error?.message}
            onSelect={chooseCity}
          />
        )}
      </Card>
      <Section flush title={words.skill}>
        <RadioRows
          label={words.skill}
          options={SKILL_OPTIONS}
          value={skill.value}
          onChange={skill.onChange}
        />
      </Section>
      <Button
        variant="text"
        label={settingsWords.signOut}
        busy={isLeaving}
        onPress={askAndSignOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ city: { paddingHorizontal: 0 } });
