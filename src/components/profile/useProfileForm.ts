import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createProfileForm,
  createProfileInput,
  profileSchema,
  type ProfileForm,
} from '../../domain/forms';
import { useProfileQuery, useSaveProfile } from '../../queries/profile';

interface ProfileFormState {
  form: UseFormReturn<ProfileForm>;
  hasUnsavedInput: boolean;
  isSaving: boolean;
  saveError: Error | null;
  /** Validates and saves the profile, then opens Matches, where its check is running. */
  saveProfile(): void;
}

export function useProfileForm(): ProfileFormState {
  const navigation = useNavigation();
  const profile = useProfileQuery().data ?? null;
  const save = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: createProfileForm(profile),
  });

  // A step's validation is not a submission, so the form would not clear its errors on a change.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (type === 'change') form.clearErrors(name as keyof ProfileForm);
        },
      }),
    [form],
  );

  // An effect runs after the render that switches the discard guard off.
  useEffect(() => {
    if (save.isSuccess) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Matches' }));
  }, [save.isSuccess, navigation]);

  return {
    form,
    hasUnsavedInput: form.formState.isDirty && !save.isSuccess,
    isSaving: save.isPending,
    saveError: save.error,
    saveProfile: form.handleSubmit((values) => save.mutate(createProfileInput(values))),
  };
}
