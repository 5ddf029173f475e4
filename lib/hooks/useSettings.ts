import { createContext, use } from 'react';

import type { ProfileState } from '@/lib/services/profile';
import { type Folder, getFolderMode } from '@/types/folder';
import type { Mode, Profile } from '@/types/profile';

export const ProfileStateContext = createContext<ProfileState | null>(null);

/** False until first launch is completed. Routes that call the hooks below are guarded by it. */
export function useHasProfile(): boolean {
  return use(ProfileStateContext) !== null;
}

function useProfileState(): ProfileState {
  const state = use(ProfileStateContext);
  if (!state) throw new Error('ProfileStateContext is null: guard the route with useHasProfile');
  return state;
}

export function useSettings(): Profile {
  return useProfileState().profile;
}

export function useActiveFolder(): Folder {
  return useProfileState().activeFolder;
}

export function useActiveMode(): Mode {
  const { profile, activeFolder } = useProfileState();
  return getFolderMode(activeFolder, profile);
}
