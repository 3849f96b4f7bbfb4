import ClubForm from '../../components/clubs/ClubForm';
import OrganisedClub from '../../components/clubs/OrganisedClub';
import { clubFormWords as words } from '../../constants/clubWords';

export default function EditClubScreen({ route }) {
  const id = route.params?.id;
  if (!id) return <ClubForm />;
  return (
    <OrganisedClub id={id} title={words.editTitle}>
      {(club) => <ClubForm club={club} />}
    </OrganisedClub>
  );
}
