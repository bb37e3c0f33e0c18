export function useScanUpload(): void {}
