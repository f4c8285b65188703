import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { share, type ShareOrder } from "./share";

export function useShare(): UseMutationResult<void, Error, ShareOrder> {
  return useMutation({ mutationFn: share });
}
