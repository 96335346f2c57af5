/** Android has the fonts from the start, because app.json builds them into the app. */
export const loadFonts = (): Promise<unknown> => Promise.resolve();
