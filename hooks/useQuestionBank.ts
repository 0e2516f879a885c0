import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { QUERY_KEYS } from "@/services/api/queryKeys";
import { type QuestionBank, refreshQuestionBank } from "@/services/storage/questionBankStorage";

const STALE_TIME_MS = 10 * 60 * 1000;

export function useQuestionBank(): UseQueryResult<QuestionBank> {
  return useQuery({
    queryKey: QUERY_KEYS.questionBank,
    queryFn: ({ client, queryKey }) => refreshQuestionBank(client.getQueryData(queryKey)),
    staleTime: STALE_TIME_MS,
    structuralSharing: false,
  });
}
