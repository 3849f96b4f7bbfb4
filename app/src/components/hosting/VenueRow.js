import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { whereabouts } from '../../utils/whereabouts';
import Row from '../common/Row';

export default function VenueRow({ venue, ...rest }) {
  return <Row label={venue.name} hint={whereabouts(venue)} style={styles.row} {...rest} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.xs },
});
