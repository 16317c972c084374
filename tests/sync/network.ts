const replyOf = (status, body, headers = {}) => ({
  status,
  headers: new Headers(headers),
  json: async () => JSON.parse(body),
});

/** The way between the phones and the server, on which a history decides each request's fate. */
export default function createNetwork(server) {
  /** Requests that may still reach the server, long after their sender gave up or got its answer. */
  const strays = [];

  async function serve({ url, init }) {
    const response = await server.fetch(url, init);
    return replyOf(response.status, await response.text(), response.headers);
  }

  return {
    /** Settles a phone's oldest request, or brings it the reply that was held back. */
    async route({ inTransit }, fate) {
      const trip = inTransit.shift();
      if (!trip) return;
      const lose = () => trip.reject(new TypeError('Network request failed'));
      if (trip.reply) trip.resolve(trip.reply);
      else if (typeof fate === 'number') {
        const error = { code: 'unavailable', message: 'Not now.' };
        trip.resolve(
          replyOf(
            fate,
            JSON.stringify({ error }),
            fate === 429 ? { 'retry-after': '20' } : {},
          ),
        );
      } else if (fate === 'requestLost') lose();
      else if (fate === 'delayed') {
        strays.push(trip);
        lose();
      } else {
        const reply = await serve(trip);
        if (fate === 'repeated') strays.push(trip);
        if (fate === 'answeredLate') inTransit.push({ ...trip, reply });
        else if (fate === 'replyLost') lose();
        else trip.resolve(reply);
      }
    },
    replay: which => strays.length > 0 && serve(strays[which % strays.length]),
    async replayAll() {
      for (const trip of strays.splice(0).reverse()) await serve(trip);
    },
  };
}
