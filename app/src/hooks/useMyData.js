import { useMutation } from '@tanstack/react-query';
import { myDataWords as words } from '../constants/accountWords';
import { fetchMyData } from '../services/account';
import { deleteAccount } from '../services/auth/session';
import { offerFile } from '../services/offerFile';
import { toast } from '../stores/overlays';

export const useAccountDeletion = () =>
  useMutation({
    networkMode: 'always',
    mutationFn: deleteAccount,
    onSuccess: () => toast(words.deleted),
  });

export const useDataDownload = () =>
  useMutation({
    networkMode: 'always',
    mutationFn: async () =>
      offerFile(
        'local-chess-data.json',
        'application/json',
        JSON.stringify(await fetchMyData(), null, 2),
      ),
    onError: (error) => toast(error.code === 'offline' ? error.message : words.downloadFailed),
  });
