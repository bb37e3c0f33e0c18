export function useNotificationEffects(): void {}
