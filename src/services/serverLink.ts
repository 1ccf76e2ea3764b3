import axios, { type AxiosInstance } from 'axios';

/** How the app reaches its server. An entry point hands it in. */
export interface ServerLink {
  url: string;
  http: AxiosInstance;
}

export function linkTo(address: string): ServerLink {
  const url = address.replace(/\/+$/, '');
  return { url, http: axios.create({ baseURL: url }) };
}
