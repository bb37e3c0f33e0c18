import {SECOND_MS} from './dates';

const OUT_OF_VIEW_MS = 2 * SECOND_MS;

/** The scanned codes that the camera has seen within the last 2 s. */
export class CodesInView {
  private readonly lastSeenAtByText = new Map<string, number>();

  /** Notes a frame, and returns whether text was already in view. */
  refreshCode(text: string, now: number): boolean {
    this.lastSeenAtByText.forEach((lastSeenAt, seenText) => {
      if (now - lastSeenAt >= OUT_OF_VIEW_MS) {
        this.lastSeenAtByText.delete(seenText);
      }
    });
    const isInView = this.lastSeenAtByText.has(text);
    if (isInView) {
      this.addCode(text, now);
    }
    return isInView;
  }

  addCode(text: string, now: number): void {
    this.lastSeenAtByText.set(text, now);
  }

  removeCode(text: string): void {
    this.lastSeenAtByText.delete(text);
  }
}
