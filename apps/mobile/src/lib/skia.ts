/** On a phone Skia is part of the app. The browser's twin has to download it. */
export async function loadSkia(): Promise<void> {}
