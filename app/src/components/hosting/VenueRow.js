import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Row from '../common/Row';

function whereabouts({ address = '', cityName }) {
  const parts = address.includes(cityName) ? [address] : [address, cityName];
  return parts.filter(Boolean).join(', ');
}

export default function VenueRow({ venue, ...rest }) {
  return <Row label={venue.name} hint={whereabouts(venue)} style={styles.row} {...rest} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.xs },
});
