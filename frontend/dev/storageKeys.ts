/** Each end-to-end test worker has its own server, and stores that server's URL under this key. */
export const API_URL_STORAGE_KEY = 'afterlisten.dev.apiUrl';
