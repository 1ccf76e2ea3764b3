import Config from 'react-native-config';

if (!Config.API_URL) {
  throw new Error('API_URL is missing. Copy .env.example to .env, set it, and build again.');
}

export const serverUrl = Config.API_URL.trim().replace(/\/+$/, '');
