// Starts the server, Metro and the browser preview. Each prints its address; when one ends, all end.
import {concurrently} from 'concurrently';

/** A local PostgreSQL, as the current user. */
const DEFAULT_DATABASE_URL = 'postgres:///champa_dev';

const {result} = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent server',
      env: {DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL},
    },
    {name: 'metro', command: 'npm run --silent start'},
    {name: 'preview', command: 'vite serve dev --clearScreen false'},
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);

result.catch(() => {
  process.exitCode = 1;
});
