import { Linking } from 'react-native';
import { clubWords as words } from '../../constants/clubWords';
import { toast } from '../../stores/overlays';
import Row from '../common/Row';
import Section from '../common/Section';

const open = (url) => Linking.openURL(url).catch(() => toast(words.noApp));

// The "(0)" in "+49 (0)30" is for callers at home, and must not be dialled after the country code.
const dialled = (phone) => phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');

export default function ClubContact({ club: { contactPhone, contactWebsite } }) {
  if (!contactPhone && !contactWebsite) return null;
  return (
    <Section flush icon="information-circle-outline" title={words.contact}>
      {contactPhone ? (
        <Row
          icon="call-outline"
          label={words.phone}
          hint={contactPhone}
          onPress={() => open(`tel:${dialled(contactPhone)}`)}
        />
      ) : null}
      {contactWebsite ? (
        <Row
          icon="globe-outline"
          label={words.website}
          hint={contactWebsite}
          onPress={() => open(contactWebsite)}
        />
      ) : null}
    </Section>
  );
}
