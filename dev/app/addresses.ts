export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
export const devToolsUrl = process.env.EXPO_PUBLIC_DEV_TOOLS_URL ?? 'http://localhost:4010';
