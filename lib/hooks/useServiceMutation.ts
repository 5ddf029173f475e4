import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ServiceContext } from '@/lib/services/context';

import { useServices } from './useServices';

/** Binds a service such as `renameFolder` to the app's context. Queries reload by themselves. */
export function useServiceMutation<Result, Input = void>(
  runService: (services: ServiceContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  return useMutation({ mutationFn: (input: Input) => runService(services, input) });
}
