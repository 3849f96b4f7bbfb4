import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { DECISIONS } from '../constants/moderationWords';
import { fetchQueue, sendDecision } from '../services/moderation';
import { confirm, toast } from '../stores/overlays';

const QUEUE_KEY = ['moderation'];
const RECHECK_MS = 30_000;

export const useModerationQueue = () =>
  useQuery({ queryKey: QUEUE_KEY, queryFn: fetchQueue, staleTime: 0, refetchInterval: RECHECK_MS });

/** One decision on one target. `subject` names the target in the question that comes first. */
export function useDecision({ decision, id, userId, subject }) {
  const queryClient = useQueryClient();
  const { label, done, warning } = DECISIONS[decision];
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendDecision({ decision, id, userId }),
    onSuccess() {
      toast(done);
      queryClient.invalidateQueries({ queryKey: ['events'] });
    },
    onError: (error) => toast(error.message),
    // A refusal may mean that another moderator came first.
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUEUE_KEY }),
  });

  async function decide() {
    const question = { title: `${label} ${subject}?`, message: warning, confirmLabel: label };
    if (!warning || (await confirm({ ...question, destructive: true }))) mutate();
  }

  return { decide, isPending };
}
