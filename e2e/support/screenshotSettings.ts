export interface ScreenshotSettings {
  outputDirectory: string;
  /** Adds the small and large phones, and 200% text. */
  hasAllSizes: boolean;
}

/** Undefined in a test run, which checks each state and writes no file. */
export function getScreenshotSettings(): ScreenshotSettings | undefined {
  const json = process.env.SCREENSHOT_SETTINGS;
  return json ? JSON.parse(json) : undefined;
}
