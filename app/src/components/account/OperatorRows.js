import { Linking } from 'react-native';
import { settingsWords as words } from '../../constants/accountWords';
import { useConfig } from '../../hooks/useConfig';
import { toast } from '../../stores/overlays';
import Row from '../common/Row';

const open = (url) => Linking.openURL(url).catch(() => toast(words.cannotOpen));

/** The contact address and terms of whoever runs this server, where they have set them. */
export default function OperatorRows() {
  const { contactEmail, termsUrl } = useConfig().data ?? {};
  return (
    <>
      {contactEmail ? (
        <Row
          icon="help-buoy-outline"
          label={words.contact}
          hint={contactEmail}
          onPress={() => open(`mailto:${contactEmail}`)}
        />
      ) : null}
      {termsUrl ? (
        <Row icon="document-text-outline" label={words.terms} onPress={() => open(termsUrl)} />
      ) : null}
    </>
  );
}
