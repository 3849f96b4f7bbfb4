import { placeWords } from '../../constants/placeWords';
import { useLocateCity } from '../../hooks/usePlaces';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import CitySearch from '../places/CitySearch';

/** A city by search, or by one reading of the device's position. */
export default function HomeCityPicker({ onSelect, ...fieldProps }) {
  const locate = useLocateCity();
  const hasNoPosition = locate.isSuccess && !locate.data;
  return (
    <>
      <CitySearch onSelect={onSelect} {...fieldProps} />
      <Button
        variant="outline"
        icon="navigate-outline"
        label={placeWords.locate}
        busy={locate.isPending}
        onPress={() => locate.mutate(undefined, { onSuccess: (city) => city && onSelect(city) })}
      />
      <Banner
        tone="warning"
        message={hasNoPosition ? placeWords.noPosition : locate.error?.message}
      />
      <AppText center variant="small" tone="muted">
        {placeWords.locateHint}
      </AppText>
    </>
  );
}
