import {
  countrySchema,
  displayNameSchema,
  radiusSchema,
  type Member,
  type ProfileUpdate,
} from '@fairsies/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useAccount, useMember } from '../context/AccountContext';
import { useAvatarUpload, type AvatarUpload } from './useAvatarUpload';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  /** `key` is undefined while the avatar is unchanged. */
  avatar: z.object({ url: z.string().nullable(), key: z.string().nullish() }),
  country: countrySchema,
  location: z.object(
    { lat: z.number(), lng: z.number(), city: z.string().optional() },
    'Use your location or choose a city',
  ),
  radiusKm: radiusSchema,
});
type ProfileValues = z.infer<typeof profileFormSchema>;

export interface ProfileForm {
  form: UseFormReturn<ProfileValues, unknown, ProfileValues>;
  avatarUpload: AvatarUpload;
  isSaving: boolean;
  saveError: Error | null;
  saveProfile(): void;
}

function getDefaultValues(member: Member): Partial<ProfileValues> {
  const { lat, lng } = member;
  return {
    displayName: member.displayName ?? '',
    avatar: { url: member.avatarUrl },
    country: member.country ?? countrySchema.safeParse(getLocales()[0].regionCode).data,
    location:
      lat === null || lng === null ? undefined : { lat, lng, city: member.city ?? undefined },
    radiusKm: member.radiusKm,
  };
}

export function useProfileForm(onSaved: (member: Member) => void): ProfileForm {
  const { api } = useAccount();
  const member = useMember();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getDefaultValues(member),
  });
  const avatarUpload = useAvatarUpload(({ photoKey, thumbUrl }) =>
    form.setValue('avatar', { key: photoKey, url: thumbUrl }, { shouldDirty: true }),
  );
  const update = useMutation({
    mutationFn: (body: ProfileUpdate) => api.updateMe({ body }),
    onSuccess: onSaved,
  });

  return {
    form,
    avatarUpload,
    isSaving: update.isPending,
    saveError: update.error,
    saveProfile: form.handleSubmit(({ avatar, location, ...fields }) =>
      update.mutate({ ...fields, ...location, avatarKey: avatar.key }),
    ),
  };
}
