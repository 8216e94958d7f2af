import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  CpvSearchResult,
  Profile,
  ProfileCriteria,
  ProfileInput,
  ProfilePreview,
  Suggestion,
} from '../domain/api.generated';
import { useDebouncedText } from '../hooks/useDebouncedText';
import { useAccountRuntime } from '../runtime/contexts';
import { queryKeys } from '../runtime/queryKeys';
import { refetchQueries } from '../runtime/refetchQueries';
import { updateQueryData } from '../runtime/updateQueryData';

export function useProfileQuery(): UseQueryResult<Profile | null> {
  const { api } = useAccountRuntime();
  return useQuery({ queryKey: [queryKeys.profile], queryFn: () => api.getProfile() });
}

export function useSaveProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: (input) => api.saveProfile(input),
    async onSuccess(profile) {
      updateQueryData(queryClient, [queryKeys.profile], profile);
      await refetchQueries(queryClient, [queryKeys.matches]);
    },
  });
}

export function useChangeThreshold(): UseMutationResult<Profile, Error, number> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: (smallFirmThresholdPln) => api.changeThreshold({ smallFirmThresholdPln }),
    onSuccess: (profile) => updateQueryData(queryClient, [queryKeys.profile], profile),
  });
}

export function useSuggestProfile(): UseMutationResult<Suggestion, Error, string> {
  const { api } = useAccountRuntime();
  return useMutation({ mutationFn: (sentence) => api.suggestProfile({ sentence }) });
}

export function useProfilePreviewQuery(criteria: ProfileCriteria): UseQueryResult<ProfilePreview> {
  const { api } = useAccountRuntime();
  const serializedCriteria = useDebouncedText(JSON.stringify(criteria));
  return useQuery({
    queryKey: [queryKeys.preview, serializedCriteria],
    queryFn: () => api.previewProfile(JSON.parse(serializedCriteria)),
    placeholderData: keepPreviousData,
  });
}

export function useCpvSearchQuery(searchText: string): UseQueryResult<CpvSearchResult> {
  const { api } = useAccountRuntime();
  const query = useDebouncedText(searchText);
  return useQuery({
    queryKey: [queryKeys.cpvSearch, query],
    queryFn: () => api.searchCpvCodes({ query }),
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}
