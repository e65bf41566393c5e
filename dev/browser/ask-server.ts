import axios from 'axios';

/** Reads one of the server's `/dev` routes, or posts to it. */
export async function askServer<Reply>(route: string, data?: object): Promise<Reply> {
  const reply = await axios<Reply>(`/dev/${route}`, { method: data ? 'POST' : 'GET', data });
  return reply.data;
}
