import ClubScreen from '../../screens/clubs/ClubScreen';
import EditClubScreen from '../../screens/clubs/EditClubScreen';
import MyClubsScreen from '../../screens/clubs/MyClubsScreen';
import PostTournamentScreen from '../../screens/clubs/PostTournamentScreen';
import ModerationScreen from '../../screens/moderation/ModerationScreen';

export default [
  { name: 'Club', component: ClubScreen, path: 'c/:id' },
  { name: 'EditClub', component: EditClubScreen, path: 'club-form/:id?' },
  { name: 'PostTournament', component: PostTournamentScreen, path: 'c/:id/tournament' },
  { name: 'MyClubs', component: MyClubsScreen, path: 'my-clubs' },
  { name: 'Moderation', component: ModerationScreen, path: 'moderate' },
];
