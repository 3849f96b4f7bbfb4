import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, clubClaim } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { clubWords as words } from '../../constants/clubWords';
import { useClaimClub } from '../../hooks/useClubs';
import { useHostingObstacle } from '../../hooks/useHosting';
import { useSubmit } from '../../hooks/useSubmit';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Card from '../common/Card';
import FormField from '../common/FormField';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

/** Stays mounted while closed, so that a tap outside loses no text. */
function ClaimSheet({ clubId, visible, onClose }) {
  const obstacle = useHostingObstacle();
  const claim = useClaimClub(clubId);
  const form = useForm({ defaultValues: { note: '' }, resolver: zodResolver(clubClaim) });
  const { submit, problem, isBusy } = useSubmit(form, (values) =>
    claim.mutateAsync(values).then(onClose),
  );
  const footer = (
    <>
      <Banner tone="error" message={words.obstacles[obstacle] ?? problem} />
      <Button label={words.sendClaim} busy={isBusy} disabled={Boolean(obstacle)} onPress={submit} />
    </>
  );
  return (
    <Sheet visible={visible} title={words.claim} onClose={onClose} footer={footer}>
      <FormField
        multiline
        control={form.control}
        name="note"
        label={words.claimNote}
        limit={LENGTHS.description.max}
      />
    </Sheet>
  );
}

/** Claim and Report, for a player who does not organise the club. */
export default function ClubVisitorRows({ club }) {
  const navigation = useNavigation();
  const [isClaiming, setClaiming] = useState(false);
  const report = { targetType: 'club', targetId: club.id, name: club.name };
  return (
    <Card flush>
      {club.hasClaimed ? (
        <Row icon="time-outline" label={words.claimed} hint={words.claimedHint} />
      ) : (
        <Row
          icon="key-outline"
          label={words.claim}
          hint={words.claimHint}
          onPress={() => setClaiming(true)}
        />
      )}
      <Row
        icon="flag-outline"
        tone="error"
        label={words.report}
        onPress={() => navigation.navigate('Report', report)}
      />
      <ClaimSheet clubId={club.id} visible={isClaiming} onClose={() => setClaiming(false)} />
    </Card>
  );
}
