/** `npm run dev` sets the variable. Browser tests share one export, and name their server in storage. */
export const serverUrl =
  localStorage.getItem('preview.server') ?? String(process.env.EXPO_PUBLIC_DEV_SERVER_URL);
