import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "@/services/api/error-messages";
import type { Confirmation } from "@/services/interfaces/feedback";

import { useServices } from "./use-services";

/** A mutation for a button's action. A failure is shown as an alert that says what went wrong. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { feedback } = useServices();
  return useMutation({ mutationFn: action, onError: (error) => feedback.showAlert(getErrorMessage(error)) });
}

/** An action that runs only after the user confirms. The confirmation is destructive unless it says otherwise. */
export function useConfirmedAction<Input = void>(
  getConfirmation: (input: Input) => Confirmation,
  action: (input: Input) => Promise<unknown>,
) {
  const { feedback } = useServices();
  return useAction(async (input: Input) => {
    if (await feedback.askConfirmation({ isDestructive: true, ...getConfirmation(input) })) {
      await action(input);
    }
  });
}
