import { clock } from '../clock';
import { sessionStore } from '../session/store';
import { serverAddress } from './address';
import { createClient, type Request } from './client';

/** Calls the server directly, as whoever is signed in. Care records go through `save`. */
export const request: Request = (name, args) =>
  (sessionStore.getState().request ?? createClient({ address: serverAddress(), token: null }, clock))(name, args);
