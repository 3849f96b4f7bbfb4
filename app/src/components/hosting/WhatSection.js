import { LENGTHS } from '@local-chess/domain';
import { TIME_CONTROL_OPTIONS } from '../../constants/chess';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import FormField from '../common/FormField';
import Section from '../common/Section';
import FormChoice from './FormChoice';

export default function WhatSection({ form: { control }, type }) {
  return (
    <Section title={words.what} icon="create-outline">
      <FormField
        control={control}
        name="title"
        label={labels.title}
        placeholder={type === 'tournament' ? words.tournamentExample : words.titleExample}
        limit={LENGTHS.title.max}
      />
      <FormChoice
        control={control}
        name="timeControl"
        label={labels.timeControl}
        options={TIME_CONTROL_OPTIONS}
      />
      <FormField
        multiline
        control={control}
        name="description"
        label={labels.description}
        placeholder={words.descriptionExample}
        limit={LENGTHS.description.max}
      />
    </Section>
  );
}
