// Exports the app ahead of the journeys, so that `npm test` can do it beside the other tests.
import buildWeb from './support/build-web.js';

await buildWeb();
