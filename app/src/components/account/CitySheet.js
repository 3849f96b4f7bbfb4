import { ActivityIndicator } from 'react-native';
import { settingsWords } from '../../constants/accountWords';
import { useUpdateMe } from '../../hooks/useAccount';
import { toast } from '../../stores/overlays';
import { useTheme } from '../../theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Sheet from '../common/Sheet';
import HomeCityPicker from './HomeCityPicker';

export default function CitySheet({ onClose }) {
  const { colors } = useTheme();
  const update = useUpdateMe();

  const save = (changes) =>
    update.mutate(changes, {
      onSuccess({ city }) {
        onClose();
        toast(settingsWords.citySaved(city.name));
      },
    });

  return (
    <Sheet title={settingsWords.cityTitle} onClose={onClose}>
      <AppText tone="muted">{settingsWords.cityHint}</AppText>
      {update.isPending ? (
        <ActivityIndicator aria-label={settingsWords.saving} color={colors.accent} />
      ) : null}
      <Banner
        tone="error"
        message={update.error?.message}
        actionLabel={settingsWords.retry}
        onAction={() => save(update.variables)}
      />
      <HomeCityPicker onSelect={(city) => save({ cityId: city.id })} />
    </Sheet>
  );
}
